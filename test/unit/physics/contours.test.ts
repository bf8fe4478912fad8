import fc from 'fast-check';
import { traceContours } from '../../../src/utils/physics/grid/contours';

const CELL_SIZE = 4;

function traceGrid(columnCount: number, values: number[], levels: number[]) {
  const rowCount = values.length / columnCount;
  const layout = {
    bounds: {
      minX: 0,
      maxX: CELL_SIZE * (columnCount - 1),
      minY: 0,
      maxY: CELL_SIZE * (rowCount - 1),
    },
    columnCount,
    rowCount,
    cellWidth: CELL_SIZE,
    cellHeight: CELL_SIZE,
  };
  const task = traceContours(layout, Float64Array.from(values), levels);
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

describe('a saddle cell', () => {
  function traceSaddle(mainDiagonal: number, antiDiagonal: number) {
    const [{ polylines }] = traceGrid(
      2,
      [mainDiagonal, antiDiagonal, antiDiagonal, mainDiagonal],
      [0],
    );
    return polylines
      .map(points =>
        points
          .map(({ x, y }) => `${x},${y}`)
          .sort()
          .join(' '),
      )
      .sort();
  }

  test('with a mean above the level cuts off its low corners', () => {
    expect(traceSaddle(3, -1)).toEqual(['0,3 1,4', '3,0 4,1']);
  });

  test('with a mean below the level cuts off its high corners', () => {
    expect(traceSaddle(1, -3)).toEqual(['0,1 1,0', '3,4 4,3']);
  });

  test('with a mean at the level joins opposite edges', () => {
    expect(traceSaddle(1, -1)).toEqual(['0,2 4,2', '2,0 2,4']);
  });
});

test('every pair of crossed edges in a cell yields exactly one segment', () => {
  const columnCount = 6;
  // Small integers produce many saddles and nodes exactly on a level.
  const arbitraryValues = fc.array(fc.integer({ min: -2, max: 2 }), {
    minLength: 24,
    maxLength: 24,
  });

  function countExpectedSegments(values: number[], level: number) {
    let crossingCount = 0;
    for (let node = 0; node < values.length - columnCount; node++) {
      if (node % columnCount < columnCount - 1) {
        const sides = [0, 1, columnCount + 1, columnCount].map(
          offset => values[node + offset] < level,
        );
        crossingCount += sides.filter(
          (side, index) => side !== sides[(index + 1) % 4],
        ).length;
      }
    }
    return crossingCount / 2;
  }

  fc.assert(
    fc.property(arbitraryValues, values => {
      for (const { level, polylines } of traceGrid(
        columnCount,
        values,
        [-1, 0, 0.5],
      )) {
        expect(polylines.flat().length - polylines.length).toBe(
          countExpectedSegments(values, level),
        );
      }
    }),
    { seed: 6, numRuns: 500 },
  );
});
