import { uniq } from 'es-toolkit';

import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { normalizeText } from '../text/normalize-words';
import { createWordSet } from '../text/word-classes';

const SURNAME_PARTICLES = createWordSet('de del el la le van von der mc saint');

/** A name of several words can arrive as one: "JD", "Desmoines". */
function listSpacingForms(name: string): string[] {
  const words = normalizeText(name);
  return uniq([words.join(' '), words.join('')]);
}

/** A compound surname is also accepted by each of its names. */
function listSurnameForms(surname: string): string[] {
  const mainNames = normalizeText(surname).filter(
    (name) => name.length > 1 && !SURNAME_PARTICLES.has(name),
  );
  return [...listSpacingForms(surname), ...mainNames];
}

/** Every normalized phrase that names the person, capital or party of `answer`. */
export function listNameForms(answer: DynamicAnswer): string[] {
  switch (answer.kind) {
    case 'person': {
      const firstNames = answer.firstNames.flatMap(listSpacingForms);
      return uniq(answer.surnames.flatMap(listSurnameForms)).flatMap((surname) => [
        surname,
        ...firstNames.map((firstName) => `${firstName} ${surname}`),
      ]);
    }
    case 'term':
      return uniq([answer.text, ...answer.acceptedForms].flatMap(listSpacingForms));
    case 'noOffice':
      return [];
  }
}
