import type { DocumentPickerOptions } from 'expo-document-picker';

export const PICKER_OPTIONS: DocumentPickerOptions = {
  // Phones give audio many types (M4A as video/mp4), and a filter would grey such files out.
  type: '*/*',
  multiple: true,
  // Nothing is copied or read before the format and size checks.
  copyToCacheDirectory: false,
  base64: false,
};
