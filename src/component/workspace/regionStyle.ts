import type { ViewStyle } from 'react-native';
import type { Bounds } from '../../utils/physics/geometry';

/** Positions a view over a region of the workspace layout. */
export function getRegionStyle({ minX, maxX, minY, maxY }: Bounds): ViewStyle {
  return {
    position: 'absolute',
    left: minX,
    top: minY,
    width: maxX - minX,
    height: maxY - minY,
  };
}
