import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { DragTracker } from '../../utils/interaction/dragTracker';
import type { Sign } from '../../utils/physics/particles/motion';
import { Icon } from '../controls/Icon';
import { ToolButton } from '../controls/ToolButton';
import { useAppTheme } from '../theme/theme';

export interface AddChargeProps {
  drags: DragTracker;
  isAtLimit: boolean;
  onAdd: (sign: Sign) => void;
  onLimitExceeded: () => void;
}

const DRAG_THRESHOLD = 10;

/** Adds a charge when tapped, and is the source of a charge when dragged. */
export function AddChargeButton({
  sign,
  drags,
  isAtLimit,
  onAdd,
  onLimitExceeded,
}: AddChargeProps & { sign: Sign }): ReactElement {
  const { palette } = useAppTheme();
  const signName = sign > 0 ? 'positive' : 'negative';
  const isDragging = useRef(false);
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    onBegin: () => {
      if (isAtLimit) {
        onLimitExceeded();
      }
    },
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      isDragging.current = true;
      if (!drags.startNewCharge(signName, sign, { x, y })) {
        onLimitExceeded();
      }
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) =>
      drags.movePointer(signName, { x, y }),
    onDeactivate: ({ absoluteX: x, absoluteY: y, canceled }) => {
      if (canceled) {
        drags.cancelPointer(signName);
      } else {
        drags.releasePointer(signName, { x, y });
      }
      // A drag that ends on the button must not also count as a press.
      setTimeout(() => {
        isDragging.current = false;
      });
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.fill, isAtLimit && styles.atLimit]}
      >
        <ToolButton
          label={`Add ${signName} charge`}
          caption={sign > 0 ? 'Positive' : 'Negative'}
          isDisabled={isAtLimit}
          onPress={() => {
            if (!isDragging.current) {
              onAdd(sign);
            }
          }}
          style={styles.fill}
        >
          <View style={[styles.disc, { backgroundColor: palette[signName] }]}>
            <Icon
              name={sign > 0 ? 'plus-thick' : 'minus-thick'}
              size={16}
              color={palette.chargeGlyph}
            />
          </View>
        </ToolButton>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  atLimit: { pointerEvents: 'box-only' },
  disc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
