import { once } from 'es-toolkit';
import { stemmer } from 'stemmer';

/** Inflections that the stemmer does not reduce to their base form. */
const IRREGULAR_FORMS = {
  be: 'am is are was were been being',
  become: 'became',
  begin: 'began begun',
  break: 'broke broken',
  bring: 'brought',
  build: 'built',
  buy: 'bought',
  child: 'children',
  choose: 'chose chosen',
  come: 'came',
  die: 'died dies dying',
  do: 'does did done',
  fall: 'fell',
  fight: 'fought',
  fly: 'flew flown flies',
  free: 'freed',
  get: 'got gotten',
  give: 'gave given',
  go: 'goes went gone',
  have: 'has had',
  hold: 'held',
  keep: 'kept',
  lead: 'led',
  leave: 'left',
  life: 'lifes',
  lose: 'lost',
  make: 'made',
  man: 'men mens',
  pay: 'paid',
  people: 'person persons',
  run: 'ran',
  say: 'said',
  sell: 'sold',
  send: 'sent',
  shoot: 'shot',
  sink: 'sank sunk',
  sit: 'sat',
  sleep: 'slept',
  speak: 'spoke spoken',
  stand: 'stood',
  take: 'took taken',
  teach: 'taught',
  tell: 'told',
  win: 'won',
  woman: 'women womens',
  write: 'wrote written',
};

/** The stemmer would equate "communism" with "community", and "Declaration" with "declared". */
const UNSTEMMED_PATTERN = /ism$|^(declaration|natural|news|use|one)$/;

const getBaseForms = once(
  () =>
    new Map(
      Object.entries(IRREGULAR_FORMS).flatMap(([baseForm, forms]) =>
        forms.split(' ').map((form) => [form, baseForm] as const),
      ),
    ),
);

/** The form in which words are compared: "wrote", "writes" and "writing" share one term. */
export function getTerm(word: string): string {
  return UNSTEMMED_PATTERN.test(word) ? word : stemmer(getBaseForms().get(word) ?? word);
}
