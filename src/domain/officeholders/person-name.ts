import { uniq } from 'es-toolkit';

const SUFFIX_PATTERN = /,? (Jr|Sr|II|III|IV)\.?$/;
const SURNAME_PARTICLE_PATTERN = /^(al|da|de|del|der|di|du|el|la|le|los|st\.?|van|von)$/i;

export function removeNameSuffix(name: string): string {
  return name.replace(SUFFIX_PATTERN, '');
}

/**
 * Each part of a double surname is correct alone ("Cortez Masto", "Ocasio-Cortez"). A surname with a
 * particle ("Van Hollen", "El-Sayed") is one name.
 */
export function listSurnameForms(surname: string): string[] {
  const parts = surname.split(/[ -]/);
  const hasParticle = parts.some((part) => SURNAME_PARTICLE_PATTERN.test(part));
  return hasParticle ? [surname] : uniq([surname, ...parts]);
}

/** The name forms of a record that lists none: the last word of `name` is the surname. */
export function splitPersonName(name: string): { firstNames: string[]; surnames: string[] } {
  const words = removeNameSuffix(name).split(/\s+/);
  return { firstNames: words.slice(0, -1), surnames: words.slice(-1).flatMap(listSurnameForms) };
}
