import { once } from 'es-toolkit';

import { createWordSet } from '../text/word-classes';

export const getProtectedWords = once(() => createWordSet(`president`));
