import { titleSchema } from '@key-and-tempo/contract';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { SAVE_FAILED } from '@/features/analyses/analysisActions';
import { analysisStore } from '@/features/analyses/analysisStore';

import type { EditorProps } from './EditorProps';

export function RenameDialog({ analysis, onClose }: EditorProps): ReactElement {
  const [text, setText] = useState(analysis.title);
  const [error, setError] = useState<string | null>(null);

  function save(): void {
    const title = titleSchema.safeParse(text);
    if (!title.success) return setError(title.error.issues[0].message);
    analysisStore
      .edit(analysis.id, { title: title.data })
      .then(onClose, () => setError(SAVE_FAILED));
  }

  return (
    <Dialog title="Rename" onClose={onClose}>
      <TextField
        label="Title"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={save}
      />
      <Button label="Save" className="mt-2" onPress={save} />
      <Button label="Cancel" kind="muted" onPress={onClose} />
    </Dialog>
  );
}
