import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { DragTracker } from '../../utils/interaction/dragTracker';

/** Passes each finger on the canvas to `drags`. */
export function TouchSurface({ drags }: { drags: DragTracker }): ReactElement {
  const gesture = usePanGesture({
    // The solver runs on the JavaScript thread, so events go straight there.
    disableReanimated: true,
    onTouchesDown: ({ changedTouches }) => {
      changedTouches.forEach(({ id, x, y }) =>
        drags.pressPointer(id, { x, y }),
      );
    },
    onTouchesMove: ({ changedTouches }) => {
      changedTouches.forEach(({ id, x, y }) => drags.movePointer(id, { x, y }));
    },
    onTouchesUp: ({ changedTouches }) => {
      changedTouches.forEach(({ id, x, y }) =>
        drags.releasePointer(id, { x, y }),
      );
    },
    onTouchesCancel: ({ changedTouches }) => {
      changedTouches.forEach(({ id }) => drags.cancelPointer(id));
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
