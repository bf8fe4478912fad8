import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  convertToScreen,
  type Viewport,
} from '../../utils/interaction/viewport';
import type { Bounds } from '../../utils/physics/geometry';
import { describeCharge, describeScene } from '../../utils/scene/descriptions';
import type { SceneContent } from '../../utils/scene/types';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { getRegionStyle } from '../workspace/regionStyle';

interface AccessibleCanvasProps {
  scene: SceneContent;
  viewport: Viewport;
  freeArea: Bounds;
  onSelectCharge: (id: string) => void;
}

/** Invisible elements that expose the canvas to screen readers and keyboards. */
export function AccessibleCanvas({
  scene,
  viewport,
  freeArea,
  onSelectCharge,
}: AccessibleCanvasProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        accessible
        role="img"
        aria-label={describeScene(scene)}
        style={getRegionStyle(freeArea)}
      />
      {scene.charges.map((charge, index) => {
        const { x, y } = convertToScreen(viewport, charge);
        return (
          <Pressable
            key={charge.id}
            role="button"
            aria-label={describeCharge(charge, index)}
            accessibilityHint="Opens the controls to move, edit or delete it"
            onPress={() => onSelectCharge(charge.id)}
            onAccessibilityTap={() => onSelectCharge(charge.id)}
            style={[
              styles.charge,
              { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  charge: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
