import { type Field, negateField, type PointCharge } from '../field';
import { type Bounds, getPolarPoint } from '../geometry';
import type { LineBatch, LineDensity } from '../layers';
import type { Task } from '../task';
import { placeArrowheads } from './arrowheads';
import { fillGaps } from './gaps';
import { createLineStore, type FieldLine } from './lineStore';
import { findCircleEntry } from './polyline';
import {
  createSeedRings,
  estimateLineCount,
  getSeedAngle,
  SEED_RADIUS,
} from './seeds';
import { MAX_STRIDE } from './strideController';
import { reachesSink, traceLine } from './traceLine';

export interface LineInput {
  field: Field;
  bounds: Bounds;
  density: LineDensity;
}

/** The field lines of one input, traced by two tasks that run in order. */
export interface LineSet {
  /** Traces one in every `stride` of each charge's lines. */
  subsetTask: Task;
  /** Traces the other lines. Null if `stride` is 1. */
  remainderTask: Task | null;
  /** Estimates the finished fraction of `subsetTask`. */
  getSubsetProgress(): number;
  collectBatches(): readonly LineBatch[];
}

export function createLineSet(
  { field, bounds, density }: LineInput,
  stride: number,
): LineSet {
  const negatedField = negateField(field);
  const rings = createSeedRings(field, density);
  const positiveRings = rings.filter(ring => ring.charge.q > 0);
  const negativeRings = rings.filter(ring => ring.charge.q < 0);
  const hasPositives = positiveRings.length > 0;
  const arrivalAngles = rings.map((): number[] => []);
  const store = createLineStore(rings.length);
  let lineCount = 0;

  function createLine(charge: PointCharge, angle: number): FieldLine {
    const { points, sinkIndex } = traceLine(
      charge.q > 0 ? field : negatedField,
      bounds,
      getPolarPoint(charge, angle, SEED_RADIUS),
    );
    lineCount++;
    if (charge.q < 0) {
      points.reverse();
    } else if (sinkIndex !== null) {
      const sink = field.charges[sinkIndex];
      const { x, y } = findCircleEntry(points, sink, SEED_RADIUS) ?? points[0];
      arrivalAngles[sinkIndex].push(Math.atan2(y - sink.y, x - sink.x));
    }
    return { points, arrowheads: placeArrowheads(points, bounds) };
  }

  function* traceSeeds(firstIndex: number, indexStep: number): Task {
    for (const ring of hasPositives ? positiveRings : negativeRings) {
      for (let index = firstIndex; index < ring.seedCount; index += indexStep) {
        store.addLine(createLine(ring.charge, getSeedAngle(ring, index)));
        yield;
      }
    }
  }

  /** Halves the stride pass by pass, so that an unfinished picture is even too. */
  function* refineSeeds(fromStride: number, toStride: number): Task {
    for (let current = fromStride; current > toStride; current /= 2) {
      yield* traceSeeds(current / 2, current);
    }
  }

  function* findMissingAngles(
    chargeIndex: number,
    lineStride: number,
  ): Task<number[]> {
    const ring = rings[chargeIndex];
    const arrivals = arrivalAngles[chargeIndex];
    const missingCount =
      Math.ceil(ring.seedCount / lineStride) - arrivals.length;
    if (ring.charge.q > 0 || missingCount <= 0) {
      return [];
    }
    if (arrivals.length === 0) {
      return Array.from({ length: missingCount }, (_, index) =>
        getSeedAngle(ring, index * lineStride),
      );
    }
    return yield* fillGaps(
      arrivals,
      missingCount,
      angle =>
        !reachesSink(
          negatedField,
          getPolarPoint(ring.charge, angle, SEED_RADIUS),
        ),
    );
  }

  function* completeNegatives(lineStride: number): Task {
    for (let index = 0; hasPositives && index < rings.length; index++) {
      const lines: FieldLine[] = [];
      for (const angle of yield* findMissingAngles(index, lineStride)) {
        lines.push(createLine(rings[index].charge, angle));
        yield;
      }
      // A subset's arrivals leave other gaps than the full set's, so the lines
      // that fill them are provisional.
      if (lineStride > 1) {
        store.setProvisionalLines(index, lines);
      } else {
        store.setProvisionalLines(index, []);
        lines.forEach(store.addLine);
      }
    }
  }

  function* traceSubset(): Task {
    yield* traceSeeds(0, MAX_STRIDE);
    yield* refineSeeds(MAX_STRIDE, stride);
    yield* completeNegatives(stride);
  }

  function* traceRemainder(): Task {
    yield* refineSeeds(stride, 1);
    yield* completeNegatives(1);
  }

  function getSubsetProgress(): number {
    return lineCount / estimateLineCount(field, density, stride);
  }

  return {
    subsetTask: traceSubset(),
    remainderTask: stride > 1 ? traceRemainder() : null,
    getSubsetProgress,
    collectBatches: store.collectBatches,
  };
}
