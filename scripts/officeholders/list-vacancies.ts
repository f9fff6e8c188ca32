import { formatOffice, getSeatCount, listOffices } from '@/domain/officeholders/office';
import { selectByOffice, type Officeholder } from '@/domain/officeholders/officeholder';

/** The offices that have fewer known holders than seats. */
export function listVacancies(currentOfficeholders: Officeholder[]): string[] {
  return listOffices()
    .filter((office) => {
      const holders = selectByOffice(currentOfficeholders, office.role, office.jurisdiction);
      return holders.length < getSeatCount(office);
    })
    .map(formatOffice);
}
