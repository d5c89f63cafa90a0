import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="section" tone="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        className={`min-h-12 rounded-control border bg-inset px-3.5 py-3 text-row text-ink ${error ? 'border-danger' : 'border-line'}`}
        placeholderTextColor={colors.faint}
        keyboardAppearance={scheme}
        {...props}
      />
      {error && (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
