const OPPOSITE_PREFIXES = ['un', 'in', 'im', 'il', 'dis', 'non', 'anti'];

/** "Inequality" looks and sounds like "equality", and must never be corrected to it. */
export function areOpposites(first: string, second: string): boolean {
  return OPPOSITE_PREFIXES.some((prefix) => prefix + first === second || prefix + second === first);
}
