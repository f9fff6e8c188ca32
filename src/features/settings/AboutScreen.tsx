import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ExternalLink } from '@/components/ExternalLink';
import { ListRow } from '@/components/ListRow';
import { Mascot } from '@/components/Mascot';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Stack } from '@/components/Stack';
import { USCIS_TEST_UPDATES } from '@/domain/officeholders/official-pages';
import { useAppContext } from '@/hooks/app-context';
import type { RootStackScreenProps } from '@/lib/routes';
import { colors } from '@/theme/colors';

import { DATA_CREDITS, SOFTWARE_CREDITS, type Credit } from './credits';
import { Section } from './Section';

function CreditList({ credits }: { credits: Credit[] }): ReactNode {
  return (
    <RowGroup>
      {credits.map(({ title, text }) => (
        <ListRow key={title} title={title} caption={text} />
      ))}
    </RowGroup>
  );
}

export function AboutScreen({ navigation }: RootStackScreenProps<'About'>): ReactNode {
  const { appVersion } = useAppContext().services;

  return (
    <Screen header={<ScreenHeader title="About" onBack={() => navigation.goBack()} />}>
      <Stack gap="xs" isCentered>
        <Mascot pose="welcome" size={112} />
        <AppText variant="heading" color={colors.primaryEdge} isCentered>
          Civics Aloud
        </AppText>
        <AppText variant="caption">Version {appVersion}</AppText>
      </Stack>
      <Section title="Disclaimer">
        <Card>
          <AppText>
            Civics Aloud is independent. It is not endorsed by USCIS or the U.S. government, and it
            gives no legal advice. Passing here does not promise that you pass the real test.
          </AppText>
          <AppText>Names change after elections. Check them before your interview.</AppText>
          <ExternalLink label="Test updates on uscis.gov" url={USCIS_TEST_UPDATES.url} />
        </Card>
      </Section>
      <Section title="Privacy">
        <Card>
          <AppText>
            There is no account, no ads and no tracking. Your voice is never saved. Your answers and
            your address never leave this phone.
          </AppText>
          <AppText>
            The app uses the internet only to download questions, names, audio and video, and for a
            purchase.
          </AppText>
        </Card>
      </Section>
      <Section title="Data credits">
        <CreditList credits={DATA_CREDITS} />
      </Section>
      <Section title="Licenses">
        <CreditList credits={SOFTWARE_CREDITS} />
      </Section>
    </Screen>
  );
}
