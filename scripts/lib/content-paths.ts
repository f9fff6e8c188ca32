export const SOURCE_DIRECTORY = 'content/source';
export const PUBLIC_DIRECTORY = 'content/public';
