export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Learners omit and add these freely, so transcripts and patterns both drop them. */
export const IGNORED_WORDS = createWordSet(`
  the a an this of my our your their his her very really just also please
`);

export const NEGATORS = createWordSet(`
  not no never nobody none nothing neither nor without except instead
`);

export const SUBJECT_PRONOUNS = createWordSet('i you he she it we they');

export const AUXILIARY_VERBS = createWordSet(`
  am is are was were be been being do does did have has had can could will would shall should may
  might must
`);

export const CONJUNCTIONS = createWordSet(`
  and or but because so when if after before while then which although though until since maybe
`);

/** These introduce background ("after Congress passes it"), not an answer. */
export const ASIDE_MARKERS = createWordSet(`
  after before then when if once while until than unlike with from under over above against during
  including behind across beside near
`);

const OTHER_FUNCTION_WORDS = createWordSet(`
  me him us them that these those there here what who whom whose where why how to in on at by for as
  about into like some any something thing things one ones kind sort yes okay well now again too
  still probably perhaps possibly definitely certainly basically exactly obviously course sure think
  guess believe say said know remember repeat mean answer question name named called sir madam
  officer hello right correct true allowed able easy total currently today
`);

const FUNCTION_WORD_SETS = [
  IGNORED_WORDS,
  SUBJECT_PRONOUNS,
  AUXILIARY_VERBS,
  CONJUNCTIONS,
  ASIDE_MARKERS,
  OTHER_FUNCTION_WORDS,
];

/** A function word states no fact by itself. A pattern can still require one. */
export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORD_SETS.some((words) => words.has(word));
}
