import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeScope';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

const MAX_QUERY_LENGTH = 200;

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Title, key or tempo"
        className={`min-h-11 rounded-control bg-card py-2.5 pl-11 text-row text-ink ${query ? 'pr-11' : ''}`}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.faint}
        keyboardAppearance={scheme}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" size={20} color="faint" />
      </View>
      {query !== '' && (
        <Touchable
          aria-label="Clear search"
          className="absolute right-0 items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon name="close" size={18} color="faint" />
        </Touchable>
      )}
    </View>
  );
}
