/** In characters. Typing and listening both stop here, and the grader reads no further. */
export const MAX_TRANSCRIPT_LENGTH = 500;
