declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines this value into the bundle at build time. */
    EXPO_PUBLIC_CONTENT_URL?: string;
  }
}
