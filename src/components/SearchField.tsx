import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChangeQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" size={20} color={colors.caption} />}
      trailing={
        query !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              onPress={() => onChangeQuery('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
