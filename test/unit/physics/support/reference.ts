// A plain calculation that shares no code with the solver.
import type { Point } from '../../../../src/utils/physics/geometry';
import type { LayerRequest } from '../../../../src/utils/physics/layers';

type Sources = Pick<LayerRequest, 'charges' | 'law'>;

const FIXED_STEP = 0.005;

export function computeField({ charges, law }: Sources, { x, y }: Point) {
  const field = { x: 0, y: 0 };
  for (let index = 0; index < charges.length; index++) {
    const charge = charges[index];
    const dx = x - charge.x;
    const dy = y - charge.y;
    const squared = dx * dx + dy * dy + 1e-4;
    const denominator = law === 'rod' ? squared : squared * squared ** 0.5;
    field.x += (charge.q * dx) / denominator;
    field.y += (charge.q * dy) / denominator;
  }
  return field;
}

export function computeStrength(sources: Sources, point: Point) {
  const { x, y } = computeField(sources, point);
  return Math.hypot(x, y);
}

export function computeDirection(sources: Sources, point: Point) {
  const { x, y } = computeField(sources, point);
  const magnitude = (x * x + y * y) ** 0.5;
  return { x: x / magnitude, y: y / magnitude };
}

export function computePotential({ charges, law }: Sources, { x, y }: Point) {
  return charges.reduce((sum, charge) => {
    const distance = Math.hypot(x - charge.x, y - charge.y, 0.01);
    return (
      sum + charge.q * (law === 'rod' ? Math.log(2 / distance) : 1 / distance)
    );
  }, 0);
}

export function computePercentile(values: number[], fraction: number) {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.round(fraction * (sorted.length - 1))];
}

function movePoint(point: Point, direction: Point, distance: number) {
  return {
    x: point.x + distance * direction.x,
    y: point.y + distance * direction.y,
  };
}

/** Fixed-step RK4 along E (`sign` 1) or against it (`sign` −1). */
export function traceFixedStep(
  request: LayerRequest,
  seed: Point,
  sign: number,
) {
  const { hypot, max } = Math;
  const { minX, maxX, minY, maxY } = request.bounds;
  const sinks = request.charges.filter(charge => charge.q * sign < 0);
  const points = [seed];
  let point = seed;
  while (points.length < 20_000) {
    const { x, y } = point;
    const outside = max(minX - x, x - maxX, minY - y, y - maxY);
    const step = sign * max(FIXED_STEP, 0.2 * outside);
    const k1 = computeDirection(request, point);
    const k2 = computeDirection(request, movePoint(point, k1, step / 2));
    const k3 = computeDirection(request, movePoint(point, k2, step / 2));
    const k4 = computeDirection(request, movePoint(point, k3, step));
    if (![k2, k3, k4].every(stage => stage.x * k1.x + stage.y * k1.y > 0)) {
      break;
    }
    const next = {
      x: x + (step * (k1.x + 2 * k2.x + 2 * k3.x + k4.x)) / 6,
      y: y + (step * (k1.y + 2 * k2.y + 2 * k3.y + k4.y)) / 6,
    };
    points.push(next);
    point = next;
    if (
      sinks.some(sink => hypot(sink.x - next.x, sink.y - next.y) < 0.015) ||
      hypot(next.x - 0.5, next.y - 0.5) > 50
    ) {
      break;
    }
  }
  return points;
}

export function measureDistanceToPolyline(point: Point, polyline: Point[]) {
  let smallest = Infinity;
  for (let index = 0; index < polyline.length; index++) {
    const from = polyline[index];
    const to = polyline[index + 1] ?? from;
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const projection =
      ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
    const t = projection > 1 ? 1 : projection > 0 ? projection : 0;
    const offsetX = from.x + t * dx - point.x;
    const offsetY = from.y + t * dy - point.y;
    const squared = offsetX * offsetX + offsetY * offsetY;
    smallest = squared < smallest ? squared : smallest;
  }
  return smallest ** 0.5;
}
