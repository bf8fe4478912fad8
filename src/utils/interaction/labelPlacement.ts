import {
  clampPoint,
  expandBounds,
  type Bounds,
  type Point,
} from '../physics/geometry';
import type { Size } from './viewport';

export interface LabelRequest extends Size {
  anchor: Point;
  anchorRadius: number;
}

/** A rectangle given by its centre. */
type Box = Point & Size;

const GAP = 3;

function measureOverlap(box: Box, obstacles: Box[]): number {
  let area = 0;
  for (const other of obstacles) {
    const overlapX = (box.width + other.width) / 2 - Math.abs(box.x - other.x);
    if (overlapX > 0) {
      const distanceY = Math.abs(box.y - other.y);
      area +=
        overlapX * Math.max(0, (box.height + other.height) / 2 - distanceY);
    }
  }
  return area;
}

/** Lists the four sides of the anchor, those that face away from `centroid` first. */
function listCandidates(
  { anchor, anchorRadius, width, height }: LabelRequest,
  centroid: Point,
): Point[] {
  const { x, y } = anchor;
  const offsetX = (anchorRadius + GAP + width / 2) * (x < centroid.x ? -1 : 1);
  const offsetY =
    (anchorRadius + GAP + height / 2) *
    (y > centroid.y + anchorRadius ? 1 : -1);
  return [
    { x, y: y + offsetY },
    { x: x + offsetX, y },
    { x, y: y - offsetY },
    { x: x - offsetX, y },
  ];
}

/** Returns a centre for each label, inside `area` and clear of the others. */
export function placeLabels(requests: LabelRequest[], area: Bounds): Point[] {
  const centroid = { x: 0, y: 0 };
  const obstacles: Box[] = [];
  for (const { anchor, anchorRadius } of requests) {
    centroid.x += anchor.x / requests.length;
    centroid.y += anchor.y / requests.length;
    // A square slightly inside the disc's bounding box approximates the disc.
    const side = 1.7 * anchorRadius;
    obstacles.push({ ...anchor, width: side, height: side });
  }
  return requests.map(request => {
    const { width, height } = request;
    const centerArea = expandBounds(area, -width / 2 - GAP, -height / 2 - GAP);
    let bestBox: Box = { ...request.anchor, width, height };
    let minOverlap = Infinity;
    for (const candidate of listCandidates(request, centroid)) {
      const box = { ...clampPoint(candidate, centerArea), width, height };
      const overlap = measureOverlap(box, obstacles);
      if (overlap < minOverlap) {
        bestBox = box;
        minOverlap = overlap;
      }
      if (overlap === 0) {
        break;
      }
    }
    obstacles.push(bestBox);
    return bestBox;
  });
}
