export interface Credit {
  title: string;
  text: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    title: 'Questions and answers',
    text: 'U.S. Citizenship and Immigration Services (public domain).',
  },
  {
    title: 'Officeholders and capitals',
    text: 'The @unitedstates project, Open States, Wikidata and The World Factbook (CC0). Capitals from python-us by Sunlight Labs (BSD).',
  },
  {
    title: 'Districts',
    text: 'U.S. Census Bureau (public domain), through atgenevieve/political-geocoding and edamame-labs/openbasis-data (CC0).',
  },
  {
    title: 'ZIP codes',
    text: 'ZIP code locations adapted from GeoNames (geonames.org), CC BY 4.0. Territory ZIP codes from the zipcodes package (BSD).',
  },
  {
    title: 'Streets',
    text: 'National Address Database, U.S. Department of Transportation, through uva-bi-sdad/national_address_database.',
  },
  {
    title: 'The officer’s voice',
    text: 'A computer voice, made with Flite from Carnegie Mellon University.',
  },
];

export const SOFTWARE_CREDITS: Credit[] = [
  { title: 'SIL Open Font License 1.1', text: 'Nunito, by The Nunito Project Authors.' },
  {
    title: 'MIT License',
    text: 'React, React Native, Expo, React Navigation, Ionicons, Reanimated, Worklets, Gesture Handler, Screens, Safe Area Context, SVG, FlashList, Bottom Sheet, Calendars, Async Storage, expo-speech-recognition, React Native AI, react-error-boundary, Zustand, Zod, date-fns, es-toolkit, Nano ID, Faker, stemmer, double-metaphone and number-to-words.',
  },
  { title: 'BSD 2-Clause License', text: 'damerau-levenshtein.' },
  {
    title: 'SCOWL word lists',
    text: 'Copyright 2000-2016 by Kevin Atkinson. Permission to use, copy, modify, distribute and sell these word lists is granted without fee, provided that this notice appears in all copies. They are provided “as is”, without warranty.',
  },
];
