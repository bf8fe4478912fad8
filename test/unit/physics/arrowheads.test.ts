import { placeArrowheads } from '../../../src/utils/physics/lines/arrowheads';

const BOUNDS = { minX: 0, maxX: 8, minY: 0, maxY: 8 };

function placeOnPolyline(...vertices: [number, number][]) {
  const points = vertices.map(([x, y]) => ({ x, y }));
  return placeArrowheads(points, BOUNDS);
}

test('an arrowhead is at the middle by length, not by vertex count', () => {
  expect(placeOnPolyline([1, 1], [2, 1], [3, 1], [3, 7])).toEqual([
    { x: 3, y: 3, directionX: 0, directionY: 1 },
  ]);
});

test('the part of a line outside the bounds does not count', () => {
  expect(placeOnPolyline([4, 1], [36, 1])).toEqual([
    { x: 6, y: 1, directionX: 1, directionY: 0 },
  ]);
});

test('a line that leaves and returns has one arrowhead on each stretch', () => {
  expect(placeOnPolyline([4, 1], [12, 1], [12, 5], [4, 5])).toEqual([
    { x: 6, y: 1, directionX: 1, directionY: 0 },
    { x: 6, y: 5, directionX: -1, directionY: 0 },
  ]);
});

test('a segment that crosses the bounds with both ends outside has one', () => {
  expect(placeOnPolyline([2, -2], [2, 14])).toEqual([
    { x: 2, y: 4, directionX: 0, directionY: 1 },
  ]);
});

test('a segment that passes outside a corner has none', () => {
  expect(placeOnPolyline([-3, 1], [1, -3])).toEqual([]);
});

test('a line with no length has none', () => {
  expect(placeOnPolyline([1, 1])).toEqual([]);
});
