import {
  containsPoint,
  expandBounds,
  type Bounds,
  type Point,
} from '../physics/geometry';
import type { InteractionContext } from './hitTest';
import { convertToScreen, type Size } from './viewport';

/** In order of preference. A demonstration's caption occupies the top left. */
const CORNERS = ['bottomLeft', 'bottomRight', 'topRight'] as const;
export type Corner = (typeof CORNERS)[number];

export const CARD_MARGIN = 8;
const CARD_WIDTH = 164;
const MAX_STACK_HEIGHT = 148;
const OBJECT_RADIUS = 12;

/** Returns a card's frame, `offset` points along the stack in `corner`. */
export function getCardRect(
  freeArea: Bounds,
  corner: Corner,
  offset: number,
  height: number,
): Point & Size {
  const { minX, maxX, minY, maxY } = expandBounds(freeArea, -CARD_MARGIN);
  return {
    x: corner === 'bottomLeft' ? minX : maxX - CARD_WIDTH,
    y: corner === 'topRight' ? minY + offset : maxY - offset - height,
    width: CARD_WIDTH,
    height,
  };
}

/** Returns the corner where the legends and energy bars cover the fewest objects. */
export function chooseCardCorner({
  scene,
  viewport,
  layout,
}: InteractionContext): Corner {
  const points = [...scene.charges, scene.emitter].map(point =>
    convertToScreen(viewport, point),
  );
  const coveredCounts = CORNERS.map(corner => {
    const { x, y, width, height } = getCardRect(
      layout.freeArea,
      corner,
      0,
      MAX_STACK_HEIGHT,
    );
    const stack = expandBounds(
      { minX: x, maxX: x + width, minY: y, maxY: y + height },
      OBJECT_RADIUS,
    );
    return points.filter(point => containsPoint(stack, point)).length;
  });
  return CORNERS[coveredCounts.indexOf(Math.min(...coveredCounts))];
}
