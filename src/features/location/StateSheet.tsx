import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { JURISDICTIONS } from '@/domain/officeholders/jurisdictions';
import { matchesQuery, splitSearchWords } from '@/domain/search/search-words';
import { colors } from '@/theme/colors';

interface StateSheetProps {
  selectedState: string;
  onSelect: (state: string) => void;
  onClose: () => void;
}

export function StateSheet({ selectedState, onSelect, onClose }: StateSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const queryWords = splitSearchWords(query);
  const matches = JURISDICTIONS.filter(({ code, name }) =>
    matchesQuery(splitSearchWords(`${code} ${name}`), queryWords),
  );

  return (
    <Sheet title="Where do you live?" isFullHeight onClose={onClose}>
      <SearchField label="Search states" query={query} onChangeQuery={setQuery} />
      {matches.length === 0 ? (
        <AppText isCentered>No state or territory has that name. Check the spelling.</AppText>
      ) : (
        <RowGroup>
          {matches.map(({ code, name }) => (
            <ListRow
              key={code}
              title={name}
              trailing={
                code === selectedState ? (
                  <Icon name="checkmark-circle" size={24} color={colors.primary} />
                ) : (
                  <AppText variant="label">{code}</AppText>
                )
              }
              onPress={() => onSelect(code)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
