import {
  containsPoint,
  getDistance,
  type Point,
} from '../../../../src/utils/physics/geometry';
import type {
  FieldLayers,
  LayerRequest,
} from '../../../../src/utils/physics/layers';
import {
  computeStrength,
  measureDistanceToPolyline,
  traceFixedStep,
} from './reference';

export function getLast<Item>(items: readonly Item[]) {
  return items[items.length - 1];
}

export function getLines(layers: FieldLayers) {
  return layers.lineBatches.flatMap(batch => batch.lines);
}

export function getArrowheads(layers: FieldLayers) {
  return layers.lineBatches.flatMap(batch => batch.arrowheads);
}

export function getLevels(layers: FieldLayers) {
  return layers.contours.map(contour => contour.level);
}

export function isOnSeedCircle(point: Point, charge: Point) {
  return Math.abs(getDistance(point, charge) - 0.02) < 1e-9;
}

export function findLinesFrom(layers: FieldLayers, charge: Point) {
  return getLines(layers).filter(line => isOnSeedCircle(line[0], charge));
}

export function findLinesTo(layers: FieldLayers, charge: Point) {
  return getLines(layers).filter(
    line => getDistance(getLast(line), charge) < 0.0201,
  );
}

export function getAngle(from: Point, to: Point) {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getSegments(line: Point[]) {
  return line.slice(1).map((to, index) => {
    const from = line[index];
    return {
      middle: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
      length: getDistance(from, to),
      angle: getAngle(from, to),
    };
  });
}

/** Returns the largest distance of `line`, in view, from fixed-step RK4. */
export function measureLineError(request: LayerRequest, line: Point[]) {
  const reference = traceReference(request, line);
  const distances = [...line, ...getSegments(line).map(({ middle }) => middle)]
    .filter(point => containsPoint(request.bounds, point))
    .map(point => measureDistanceToPolyline(point, reference));
  return Math.max(...distances);
}

function traceReference(request: LayerRequest, line: Point[]) {
  const isForward = request.charges.some(
    charge => charge.q > 0 && isOnSeedCircle(line[0], charge),
  );
  return isForward
    ? traceFixedStep(request, line[0], 1)
    : traceFixedStep(request, getLast(line), -1);
}

export function getHeatNodes({ heat }: FieldLayers) {
  const { bounds, columnCount, rowCount, values } = heat!;
  const cellWidth = (bounds.maxX - bounds.minX) / (columnCount - 1);
  const cellHeight = (bounds.maxY - bounds.minY) / (rowCount - 1);
  return Array.from(values, (value, index) => ({
    x: bounds.minX + (index % columnCount) * cellWidth,
    y: bounds.minY + Math.floor(index / columnCount) * cellHeight,
    value,
  }));
}

/** Returns the |E| that a linear heatmap's full scale stands for. */
export function measureHeatClip(request: LayerRequest, layers: FieldLayers) {
  const node = getHeatNodes(layers).find(
    ({ value }) => value > 0 && value < 1,
  )!;
  return computeStrength(request, node) / node.value;
}

function flattenLayers(layers: FieldLayers) {
  const comparePoints = (first: Point, second: Point) =>
    first.x - second.x || first.y - second.y;
  const points = [
    ...getLines(layers)
      .sort((first, second) => comparePoints(first[0], second[0]))
      .flat(),
    ...getArrowheads(layers).sort(comparePoints),
    ...layers.contours.flatMap(contour => contour.polylines.flat()),
  ];
  return [
    ...points.map(point => point.x),
    ...points.map(point => point.y),
    ...getLevels(layers),
    ...Array.from(layers.heat?.values ?? []),
  ];
}

export function findNonFiniteNumbers(layers: FieldLayers) {
  const directions = getArrowheads(layers).map(
    arrowhead => arrowhead.directionX + arrowhead.directionY,
  );
  const { isFinite } = Number;
  return [...flattenLayers(layers), ...directions].filter(
    value => !isFinite(value),
  );
}

/** Returns the largest difference of any number, whatever the order of the lines. */
export function measureDifference(first: FieldLayers, second: FieldLayers) {
  const { abs, max } = Math;
  const firstNumbers = flattenLayers(first);
  const secondNumbers = flattenLayers(second);
  if (firstNumbers.length !== secondNumbers.length) {
    return Infinity;
  }
  return firstNumbers.reduce(
    (largest, value, index) => max(largest, abs(value - secondNumbers[index])),
    0,
  );
}
