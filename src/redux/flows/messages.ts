import { addListener, nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { MAX_CHARGE_COUNT } from '../../utils/scene/limits';
import type { Flow } from '../store';
import {
  noticeShown,
  promptAnswered,
  promptOpened,
  type Prompt,
  type PromptAnswer,
} from '../uiSlice';

/** Shows `prompt` and resolves to the user's answer. */
export function askUser(prompt: Prompt): Flow<Promise<PromptAnswer>> {
  return dispatch =>
    new Promise(resolve => {
      const id = nanoid();
      dispatch(
        addListener({
          actionCreator: promptAnswered,
          effect: ({ payload }, listener) => {
            if (payload.id === id) {
              listener.unsubscribe();
              resolve(payload.answer);
            }
          },
        }),
      );
      dispatch(promptOpened({ id, prompt }));
    });
}

export function reportSaveFailure(): UnknownAction {
  return noticeShown({
    message: 'Could not save',
    detail: 'Your work is still open. Free some storage and try again.',
  });
}

export function reportChargeLimit(): UnknownAction {
  return noticeShown({
    message: `${MAX_CHARGE_COUNT} charges is the limit. Remove one to add another.`,
  });
}
