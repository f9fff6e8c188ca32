/** Withdraws what came before it. */
export const CORRECTION_MARKER = '[correction]';
/** Introduces either a correction or a clarification. */
export const REPHRASE_MARKER = '[rephrase]';
export const GIVE_UP_MARKER = '[give-up]';

const FILLERS = `um, umm, ummm, uhm, uh, uhh, uhhh, er, erm, eh, ehh, em, ah, ahh, oh, hm, hmm, hmmm,
  mm, mmm, you know, thank you, thanks officer, excuse me`;

export const THINKING_ALOUD = `let me think, let me see, let me remember, let me try, let see,
  lets see, i think, i guess, i believe, i suppose, i would say, i know this, i know this one,
  i studied this, im thinking, i am thinking, i need to think, one moment, a moment, one second,
  just a second, one minute, a minute, give me a second, give me a moment, give me a minute,
  give me one second, wait a second, wait a moment, wait a minute, hold on, hang on, good question,
  hard question, a hard one, how do you say, how you say, how to say, what is the word, in english,
  sorry for my english, sorry my english, my english is not good, or something, or so,
  something like that, more or less, final answer, that all i know, that all i remember`;

export const HEDGES = `not sure, not so sure, not too sure, not very sure, not really sure, no sure,
  not totally sure, not completely sure, not 100 sure, not 100 percent sure, not certain,
  not positive, if im not wrong, if i am not wrong, if im not mistaken, if i am not mistaken,
  if i remember right, if i remember correctly, if i remember well, i could be wrong,
  i may be wrong, i might be wrong, maybe im wrong, maybe i am wrong, no doubt, no problem, isnt it,
  is it not, wasnt it, pretty sure`;

/** Each replacement with the comma-separated phrases that it replaces. The longest phrase wins. */
export const PHRASE_REPLACEMENTS: Record<string, string> = {
  '': [FILLERS, THINKING_ALOUD, HEDGES].join(),
  [CORRECTION_MARKER]: `no wait, wait no, no no, no no no, no sorry, sorry no, no i mean, oh no,
    no actually, actually no, nope, scratch that, i meant, or rather, my mistake, oops,
    that wrong, thats wrong, that is wrong, that not right, thats not right, that is not right,
    that not it, thats not it, i take that back, i take it back, i change my answer, never mind,
    change my answer, let me change, let me correct, forget that, on second thought,
    is not the answer, is not correct, is incorrect`,
  [REPHRASE_MARKER]: 'i mean, sorry, wait, actually',
  [GIVE_UP_MARKER]: `dont know, do not know, no know, not know, dunno, idk, no idea, no clue,
    dont remember, do not remember, no remember, not remember, cant remember, cannot remember,
    can not remember, dont recall, i forgot, i forget, dont understand, do not understand, skip,
    dont have any idea, do not have any idea, dont have the answer, do not have the answer`,

  not: 'dont think, do not think, dont believe it, do not believe it, rather than, anything but',
  'do not': 'dont, doesnt, didnt',
  'is not': 'isnt, arent, wasnt, werent, aint',
  'have not': 'havent, hasnt, hadnt',
  'can not': 'cant, cannot, couldnt',
  'will not': 'wont, wouldnt',
  'must not': 'mustnt, shouldnt',
  'i am': 'im',
  'i will': 'ill',
  'they are': 'theyre',
  'you are': 'youre',
  'have to': 'gotta',
  'want to': 'wanna',
  'going to': 'gonna',
  it: 'its',
  that: 'thats',
  there: 'theres',
  what: 'whats',
  because: 'cause of, cuz, coz, bc',
  yes: 'yeah, yep, yea',
  okay: 'ok, alright',
  madam: 'maam',
  nobody: 'no one, sorry no one, oh no one, actually no one, noone, no body',
  'nobody is': 'know one is',
  'no 100': 'no one hundred',
  everyone: 'everybody, every body',
  people: 'ppl',

  america: 'united states, united state, united states of america, u s, u s a, usa',
  dc: 'd c, district of columbia, dee cee, dee see',
  'world war': 'ww, w w',
  'world war 1': 'wwi, ww i, world war i, world war won, world war l',
  'world war 2':
    'wwii, wwll, world war ll, world war 11, world war eleven, world war to, world war too',
  'world war maybe': 'world war i think, world war i guess, world war i believe',
  ussr: 'u s s r',
  'september 11': 'nine eleven, 911, 9 11',
  'vice president': 'vp, v p, veep',
  government: 'govt',
  secretary: 'sec, secy',
  department: 'dept',
  years: 'yr, yrs',
  saint: 'st',
  fort: 'ft',
  junior: 'jr',
  april: 'apr',
  july: 'jul',
  september: 'sept',
  november: 'nov',
};
