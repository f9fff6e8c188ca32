import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';

import { getLocalDay, isWithinDay } from '@/domain/calendar/local-day';

import { getGradableCards, type Deck } from './deck';

const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  startsAt: number;
  dueCount: number;
}

/** The number of studied cards that become due on each day, from tomorrow. */
export function buildForecast(deck: Deck, now: number): ForecastDay[] {
  const cards = getGradableCards(deck);
  return range(1, FORECAST_DAY_COUNT + 1).map((dayOffset) => {
    const day = getLocalDay(addDays(now, dayOffset).getTime());
    const dueCount = cards.filter((card) => isWithinDay(card.dueAt, day)).length;
    return { startsAt: day.startsAt, dueCount };
  });
}
