import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/FilterChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>): ReactNode {
  return (
    <Stack gap="xs">
      <AppText variant="overline">{title}</AppText>
      <Row gap="xs" wraps>
        {options.map((option) => (
          <FilterChip
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </Row>
    </Stack>
  );
}
