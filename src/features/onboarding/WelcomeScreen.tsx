import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Mascot } from '@/components/Mascot';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { RootStackScreenProps } from '@/lib/routes';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>): ReactNode {
  const isCompact = useIsCompact();

  return (
    <Screen
      footer={<Button label="Get started" onPress={() => navigation.navigate('TestVersionStep')} />}
    >
      <View style={styles.content}>
        <Stack gap="xs" isCentered>
          <Mascot pose="welcome" size={isCompact ? 104 : 200} />
          <AppText role="heading" variant="display" color={colors.primaryEdge} isCentered>
            Civics Aloud
          </AppText>
          <AppText variant="lead" isCentered>
            {'Learn every civics question.\nThen say it like it’s the real interview.'}
          </AppText>
        </Stack>
        <RowGroup>
          <ListRow
            leading={<Illustration name="privacy" />}
            title="Private"
            caption="No account. Your voice stays on this phone."
          />
          <ListRow
            leading={<Illustration name="capitol" />}
            title="Independent"
            caption="Not made or endorsed by the U.S. government. This app gives no legal advice."
          />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.md },
});
