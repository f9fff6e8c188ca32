import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TestVersionOptions } from '@/components/TestVersionOptions';
import type { RootStackScreenProps } from '@/lib/routes';

import { OnboardingStep } from './OnboardingStep';

export function TestVersionStepScreen({
  navigation,
}: RootStackScreenProps<'TestVersionStep'>): ReactNode {
  return (
    <OnboardingStep
      stepNumber={1}
      pose="hint"
      prompt="When did you file your Form N-400?"
      actions={<Button label="Continue" onPress={() => navigation.navigate('MemoryLessonStep')} />}
    >
      <TestVersionOptions />
      <AppText variant="caption" isCentered>
        Form N-400 is your citizenship application. You can change this later in Settings.
      </AppText>
    </OnboardingStep>
  );
}
