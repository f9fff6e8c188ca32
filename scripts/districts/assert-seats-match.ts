import { formatHouseSeat, listOffices } from '@/domain/officeholders/office';

import type { InputRows } from './input-rows';
import { InputError } from '../lib/run-script';

/** The input must name every House seat and no other. */
export function assertSeatsMatch({ zctaRows, nonZctaRows, rangeRows }: InputRows): void {
  const houseSeats = listOffices()
    .filter(({ role }) => role === 'representative')
    .map(({ jurisdiction }) => jurisdiction);
  const zipBySeat = new Map(
    [...zctaRows, ...nonZctaRows, ...rangeRows].flatMap(({ zip, state, district }) =>
      district === null ? [] : [[formatHouseSeat(state, district), zip]],
    ),
  );
  for (const [seat, zip] of zipBySeat) {
    if (!houseSeats.includes(seat)) {
      throw new InputError(`zip ${zip}: district ${seat} does not exist`);
    }
  }
  const missingSeats = houseSeats.filter((seat) => !zipBySeat.has(seat));
  if (missingSeats.length > 0) {
    throw new InputError(
      `The input has no ZIP code in these districts: ${missingSeats.join(', ')}`,
    );
  }
}
