import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Mascot, type MascotPose } from '@/components/Mascot';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsCompact } from '@/hooks/use-is-compact';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: number;
  pose: MascotPose;
  prompt: string;
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  pose,
  prompt,
  actions,
  children,
}: OnboardingStepProps): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const header = (
    <ScreenHeader onBack={() => navigation.goBack()}>
      <ProgressBar label="Setup progress" progress={stepNumber / STEP_COUNT} />
      <AppText variant="label">
        {stepNumber}/{STEP_COUNT}
      </AppText>
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={actions}>
      <Row>
        <Mascot pose={pose} size={isCompact ? 72 : 108} />
        <View style={styles.prompt}>
          <Card>
            <AppText role="heading" variant={isCompact ? 'strong' : 'question'}>
              {prompt}
            </AppText>
          </Card>
        </View>
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
