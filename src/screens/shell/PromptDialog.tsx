import type { ReactElement } from 'react';
import { Dialog } from '../../component/overlay/Dialog';
import { NameDialog } from '../../component/overlay/NameDialog';
import { useAppDispatch } from '../../redux/hooks';
import {
  promptAnswered,
  type Prompt,
  type PromptAnswer,
} from '../../redux/uiSlice';
import { formatChargeCount } from '../../utils/scene/text';

export function PromptDialog({
  id,
  prompt,
}: {
  id: string;
  prompt: Prompt;
}): ReactElement {
  const dispatch = useAppDispatch();

  function sendAnswer(choice: PromptAnswer['choice'], text = ''): void {
    dispatch(promptAnswered({ id, answer: { choice, text } }));
  }
  const confirmPrompt = (): void => sendAnswer('confirm');
  const cancelPrompt = (): void => sendAnswer('cancel');
  const cancelButton = { label: 'Cancel', onPress: cancelPrompt };

  switch (prompt.kind) {
    case 'unsavedChanges':
      return (
        <Dialog
          title="Save your changes?"
          message={`“${prompt.sceneName}” has unsaved changes.`}
          onCancel={cancelPrompt}
          buttons={[
            cancelButton,
            {
              label: 'Discard',
              variant: 'destructive',
              onPress: () => sendAnswer('discard'),
            },
            { label: 'Save', variant: 'primary', onPress: confirmPrompt },
          ]}
        />
      );
    case 'save':
    case 'rename': {
      const verb = prompt.kind === 'save' ? 'Save' : 'Rename';
      return (
        <NameDialog
          title={`${verb} scene`}
          confirmLabel={verb}
          initialName={prompt.sceneName}
          onConfirm={name => sendAnswer('confirm', name)}
          onCancel={cancelPrompt}
        />
      );
    }
    case 'delete':
      return (
        <Dialog
          title="Delete this scene?"
          message={`“${prompt.sceneName}” will be gone for good.`}
          onCancel={cancelPrompt}
          buttons={[
            cancelButton,
            { label: 'Delete', variant: 'destructive', onPress: confirmPrompt },
          ]}
        />
      );
    case 'import':
      return (
        <Dialog
          title="Import this scene?"
          message={`“${prompt.sceneName}”, with ${formatChargeCount(prompt.chargeCount)}, will be added to your scenes.`}
          onCancel={cancelPrompt}
          buttons={[
            cancelButton,
            { label: 'Import', variant: 'primary', onPress: confirmPrompt },
          ]}
        />
      );
    case 'error':
      return (
        <Dialog
          title={prompt.title}
          message={prompt.cause}
          onCancel={cancelPrompt}
          buttons={[
            { label: 'OK', variant: 'primary', onPress: confirmPrompt },
          ]}
        />
      );
  }
}
