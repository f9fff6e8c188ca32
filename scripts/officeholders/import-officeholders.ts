import { parseArgs } from 'node:util';

import { calendarDateSchema, getCalendarDate } from '@/domain/calendar/calendar-date';
import { getFeedDate, selectCurrentOfficeholders } from '@/domain/officeholders/officeholder';

import { importCongress } from './import-congress';
import { listVacancies } from './list-vacancies';
import { loadOfficeholders } from '../content/load-officeholders';
import { writePublicContent } from '../content/write-public-content';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { InputError, runScript } from '../lib/run-script';

const USAGE = 'Usage: npm run import:officeholders -- DIRECTORY [--as-of YYYY-MM-DD]';

runScript(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'as-of': { type: 'string' } },
  });
  const [inputDirectory] = positionals;
  if (inputDirectory === undefined || positionals.length > 1) {
    throw new InputError(USAGE);
  }
  const today = getCalendarDate(Date.now());
  const asOf = values['as-of'];
  if (asOf !== undefined && (!calendarDateSchema.safeParse(asOf).success || asOf > today)) {
    throw new InputError(`--as-of (${asOf}) must be a YYYY-MM-DD date no later than ${today}`);
  }

  importCongress(inputDirectory, SOURCE_DIRECTORY, asOf);
  writePublicContent(SOURCE_DIRECTORY, PUBLIC_DIRECTORY);

  const feed = loadOfficeholders(SOURCE_DIRECTORY, PUBLIC_DIRECTORY);
  const vacancies = listVacancies(selectCurrentOfficeholders(feed, today));
  console.log(`Wrote ${feed.length} records as of ${getFeedDate(feed)} to ${PUBLIC_DIRECTORY}.`);
  console.log(`Seats with no known holder on ${today}: ${vacancies.join(', ') || 'none'}.`);
});
