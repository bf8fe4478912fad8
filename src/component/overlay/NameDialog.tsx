import { useState, type ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../utils/scene/limits';
import { getNameError } from '../../utils/scene/text';
import { TextField } from '../controls/TextField';
import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  confirmLabel: string;
  initialName: string;
  onConfirm: (name: string) => void;
  onCancel: () => void;
}

export function NameDialog({
  title,
  confirmLabel,
  initialName,
  onConfirm,
  onCancel,
}: NameDialogProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = text.trim();
  const error = getNameError(name);

  function submitName(): void {
    setHasSubmitted(true);
    if (error === null) {
      onConfirm(name);
    }
  }

  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      buttons={[
        { label: 'Cancel', onPress: onCancel },
        { label: confirmLabel, variant: 'primary', onPress: submitName },
      ]}
    >
      <TextField
        label="Name"
        value={text}
        maxCodePointCount={MAX_NAME_LENGTH}
        error={hasSubmitted || name !== '' ? error : null}
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
