import type { GestureResult } from '../../utils/interaction/drag';
import type { Point } from '../../utils/physics/geometry';
import { createId } from '../../utils/scene/identity';
import type { DisplaySettings } from '../../utils/scene/types';
import {
  chargeAdded,
  chargeMoved,
  chargeRemoved,
  chargeSelected,
  displayChanged,
  emitterChanged,
} from '../editor/editorSlice';
import { selectIsAtChargeLimit } from '../editor/selectors';
import { defaultDisplayChanged } from '../settingsSlice';
import type { Flow } from '../store';
import { panelClosed, panelOpened } from '../uiSlice';
import { reportChargeLimit } from './messages';

export function addCharge(q: number, position?: Point): Flow<void> {
  return (dispatch, getState) => {
    dispatch(chargeAdded({ id: createId(), q, position }));
    if (selectIsAtChargeLimit(getState())) {
      dispatch(reportChargeLimit());
    }
  };
}

export function inspectCharge(id: string): Flow<void> {
  return dispatch => {
    dispatch(panelClosed());
    dispatch(chargeSelected(id));
  };
}

export function applyGesture(result: GestureResult): Flow<void> {
  return dispatch => {
    switch (result.kind) {
      case 'chargeTapped':
        dispatch(inspectCharge(result.chargeId));
        break;
      case 'chargeMoved':
        dispatch(
          chargeMoved({ id: result.chargeId, position: result.position }),
        );
        break;
      case 'chargeRemoved':
        dispatch(chargeRemoved(result.chargeId));
        break;
      case 'chargeDropped':
        dispatch(addCharge(result.q, result.position));
        break;
      case 'emitterChanged':
        dispatch(emitterChanged({ changes: result.changes }));
        break;
      case 'emitterTapped':
        dispatch(panelOpened('emitter'));
        break;
      case 'backgroundTapped':
        dispatch(panelClosed());
        break;
    }
  };
}

/** Changes the open scene and the settings of a fresh start together. */
export function changeDisplaySetting(
  changes: Partial<DisplaySettings>,
  isSliding = false,
): Flow<void> {
  return dispatch => {
    dispatch(displayChanged({ changes, isSliding }));
    dispatch(defaultDisplayChanged(changes));
  };
}
