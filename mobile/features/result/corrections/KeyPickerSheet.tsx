import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';

import type { EditorProps } from './EditorProps';

export function KeyPickerSheet({ onClose }: EditorProps): ReactElement {
  return (
    <Sheet title="Key" onClose={onClose}>
      {null}
    </Sheet>
  );
}
