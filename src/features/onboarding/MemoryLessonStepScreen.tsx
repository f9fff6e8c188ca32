import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GradeTile } from '@/components/GradeTile';
import { Row } from '@/components/Row';
import { GRADES, type Grade } from '@/domain/scheduling/card-state';
import { useFontScale } from '@/hooks/use-font-scale';
import type { RootStackScreenProps } from '@/lib/routes';

import { OnboardingStep } from './OnboardingStep';

const TILE_WIDTH = 76;

const GRADE_LESSONS: Record<Grade, { meaning: string; effect: string }> = {
  again: { meaning: 'I forgot it', effect: 'Comes back in 10 minutes' },
  hard: { meaning: 'I had to think hard', effect: 'Comes back soon' },
  good: { meaning: 'I knew it', effect: 'Tomorrow, then less often' },
  easy: { meaning: 'I knew it right away', effect: 'In 4 days, then much later' },
};

export function MemoryLessonStepScreen({
  navigation,
}: RootStackScreenProps<'MemoryLessonStep'>): ReactNode {
  const fontScale = useFontScale();

  return (
    <OnboardingStep
      stepNumber={2}
      pose="welcome"
      prompt="After each card, tell me if you knew it."
      actions={<Button label="Continue" onPress={() => navigation.navigate('InterviewDateStep')} />}
    >
      {GRADES.map((grade) => (
        <Card key={grade} padding="small">
          <Row gap="md" wraps accessible>
            <View style={{ width: TILE_WIDTH * fontScale }}>
              <GradeTile grade={grade} />
            </View>
            <View style={styles.lesson}>
              <AppText variant="rowTitle">{GRADE_LESSONS[grade].meaning}</AppText>
              <AppText variant="caption">{GRADE_LESSONS[grade].effect}</AppText>
            </View>
          </Row>
        </Card>
      ))}
      <AppText isCentered>
        {'Hard questions come back sooner.\nEasy questions come back later.'}
      </AppText>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  lesson: { flexGrow: 1, flexBasis: 170 },
});
