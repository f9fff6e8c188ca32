import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Control } from '@/components/Control';
import type { IconName } from '@/components/Icon';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import type { FullInterviewAccess } from '@/domain/billing/entitlement';
import { QUICK_QUESTION_COUNT } from '@/domain/interview/interview';
import { TEST_RULES, type TestVersion } from '@/domain/questions/test-version';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFullInterviewAccess } from '@/hooks/use-full-interview-access';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useRequestRound } from '@/hooks/use-request-round';
import { spacing } from '@/theme/layout';

/** At the default text size. Two tiles fit the narrowest phone, and large text stacks them. */
const MIN_TILE_WIDTH = 130;

interface Badge {
  label: string;
  icon?: IconName;
}

const ACCESS_BADGES: Record<FullInterviewAccess, Badge> = {
  free: { label: '1 free' },
  locked: { label: 'Locked', icon: 'lock-closed' },
  unlocked: { label: 'Unlocked' },
};

interface PracticeTileProps {
  illustration: IllustrationName;
  badge: Badge;
  title: string;
  caption: string;
  onPress: () => void;
}

function PracticeTile({
  illustration,
  badge,
  title,
  caption,
  onPress,
}: PracticeTileProps): ReactNode {
  const isNarrow = useIsNarrow();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();

  return (
    <Control
      label={`${title}, ${caption}, ${badge.label}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      {({ pressed }) => (
        <Card padding="small" isPressed={pressed} fillsHeight>
          <View style={styles.top}>
            <Illustration name={illustration} size={isNarrow ? 30 : 40} />
            <Pill label={badge.label} icon={isNarrow ? undefined : badge.icon} />
          </View>
          <View>
            <AppText variant={isNarrow ? 'strong' : 'rowTitle'}>{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </Card>
      )}
    </Control>
  );
}

export function PracticeTiles({ testVersion }: { testVersion: TestVersion }): ReactNode {
  const access = useFullInterviewAccess();
  const requestRound = useRequestRound();

  return (
    <Row align="stretch" wraps>
      <PracticeTile
        illustration="microphone"
        badge={{ label: 'Free' }}
        title="Quick practice"
        caption={`${QUICK_QUESTION_COUNT} questions, with help`}
        onPress={() => requestRound('quick')}
      />
      <PracticeTile
        illustration="video"
        badge={ACCESS_BADGES[access]}
        title="Full interview"
        caption={`Up to ${TEST_RULES[testVersion].maxAskedCount} questions`}
        onPress={() => requestRound('full')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginLeft: -spacing.xs,
  },
});
