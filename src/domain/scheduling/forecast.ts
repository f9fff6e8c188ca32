import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';

import { createCardState } from './card-state';
import { hasKnownAnswer, type Deck, type DeckEntry } from './deck';
import { scheduleCard } from './schedule-card';
import { buildStudyQueue } from './study-queue';

const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  studyAt: number;
  dueCount: number;
}

function gradeGood({ question, card }: DeckEntry, now: number): DeckEntry {
  const nextCard = scheduleCard(card ?? createCardState(question.id, now), 'good', now);
  return { question, card: nextCard, hasNewAnswer: false };
}

/** The count that Home will show on each day from tomorrow, if every card is graded Good. */
export function buildForecast(deck: Deck, now: number): ForecastDay[] {
  const forecast: ForecastDay[] = [];
  let { entries } = deck;
  for (const dayOffset of range(1, FORECAST_DAY_COUNT + 1)) {
    const studyAt = addDays(now, dayOffset).getTime();
    const dueEntries = new Set(
      buildStudyQueue({ ...deck, entries }, studyAt).filter(hasKnownAnswer),
    );
    forecast.push({ studyAt, dueCount: dueEntries.size });
    entries = entries.map((entry) => (dueEntries.has(entry) ? gradeGood(entry, studyAt) : entry));
  }
  return forecast;
}
