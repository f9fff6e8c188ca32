import type { Role } from '@/domain/questions/question';

interface OfficialPage {
  siteName: string;
  url: string;
}

export const USCIS_TEST_UPDATES: OfficialPage = {
  siteName: 'uscis.gov',
  url: 'https://www.uscis.gov/citizenship/testupdates',
};

/** Where a user can confirm today's answer. */
export const OFFICIAL_PAGES: Record<Role, OfficialPage> = {
  president: USCIS_TEST_UPDATES,
  presidentParty: USCIS_TEST_UPDATES,
  vicePresident: USCIS_TEST_UPDATES,
  speaker: USCIS_TEST_UPDATES,
  chiefJustice: USCIS_TEST_UPDATES,
  senator: { siteName: 'senate.gov', url: 'https://www.senate.gov/senators/senators-contact.htm' },
  representative: {
    siteName: 'house.gov',
    url: 'https://www.house.gov/representatives/find-your-representative',
  },
  governor: { siteName: 'usa.gov', url: 'https://www.usa.gov/state-governor' },
  capital: { siteName: 'usa.gov', url: 'https://www.usa.gov/state-governments' },
};
