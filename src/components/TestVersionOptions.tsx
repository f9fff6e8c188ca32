import type { ReactNode } from 'react';

import { TEST_RULES, type TestVersion } from '@/domain/questions/test-version';
import { useSettingsStore } from '@/hooks/app-context';
import { useTestVersion } from '@/hooks/use-test-version';
import { tones } from '@/theme/colors';

import { OptionCard } from './OptionCard';
import { Pill } from './Pill';
import { Row } from './Row';
import { Stack } from './Stack';

const OPTIONS: { testVersion: TestVersion; filingDate: string }[] = [
  { testVersion: '2025', filingDate: 'On or after October 20, 2025, or not yet' },
  { testVersion: '2008', filingDate: 'Before October 20, 2025' },
];

export function TestVersionOptions(): ReactNode {
  const selectedVersion = useTestVersion();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Stack role="radiogroup">
      {OPTIONS.map(({ testVersion, filingDate }) => {
        const { bankQuestionCount, passCorrectCount, maxAskedCount } = TEST_RULES[testVersion];
        const isSelected = testVersion === selectedVersion;
        const tone = isSelected ? tones.plain : tones.neutral;
        return (
          <OptionCard
            key={testVersion}
            title={`${testVersion} test`}
            caption={filingDate}
            isLarge
            isSelected={isSelected}
            onSelect={() => updateSettings({ testVersion })}
          >
            <Row wraps>
              <Pill label={`${bankQuestionCount} questions`} tone={tone} />
              <Pill label={`${passCorrectCount} of ${maxAskedCount} to pass`} tone={tone} />
            </Row>
          </OptionCard>
        );
      })}
    </Stack>
  );
}
