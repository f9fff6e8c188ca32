import { createContext } from 'react';

import type { DoubleTapFilter } from '@/lib/double-tap-filter';

/**
 * Every button shares one filter, because a tap often replaces its button with another one: the
 * second half of a double tap on Reveal would otherwise grade the card.
 */
export const DoubleTapContext = createContext<DoubleTapFilter>(() => true);
