import { titleSchema } from '@key-and-tempo/contract';
import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface TitleDialogProps {
  title: string;
  /** If it rejects, the dialog stays open with the typed text, and says why. */
  onSave: (title: string) => Promise<unknown>;
  explainFailure: (error: unknown) => string;
  onClose: () => void;
}

export function TitleDialog(props: TitleDialogProps): ReactElement {
  const { title, onSave, explainFailure, onClose } = props;
  const [text, setText] = useState(title);
  const [error, setError] = useState<string | null>(null);

  function save(): void {
    const parsed = titleSchema.safeParse(text);
    if (!parsed.success) return setError(parsed.error.issues[0].message);
    onSave(parsed.data).then(onClose, (failure) => setError(explainFailure(failure)));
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
