export const OFFICER_ARTWORK_PATH = 'assets/artwork-source/officer.svg';
export const POSTER_PATH = 'assets/officer-poster.png';

/** The subdirectory of the public directory that holds every media file. */
export const MEDIA_DIRECTORY_NAME = 'media';
