import { fillGaps } from '../../../src/utils/physics/lines/gaps';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Runs `fillGaps` with every angle in degrees. */
function fillGapsInDegrees(
  arrivals: number[],
  missingCount: number,
  isOpenAt: (degrees: number) => boolean,
) {
  const convertToDegrees = (angle: number) =>
    Math.round(angle / RADIANS_PER_DEGREE);
  const task = fillGaps(
    arrivals.map(degrees => degrees * RADIANS_PER_DEGREE),
    missingCount,
    angle => isOpenAt(convertToDegrees(angle)),
  );
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value
    .map(convertToDegrees)
    .sort((first, second) => first - second);
}

test('one arrival leaves a gap of a full turn', () => {
  expect(fillGapsInDegrees([0], 3, () => true)).toEqual([90, 180, 270]);
});

test('each line goes to the gap with the largest width / (assigned + 1)', () => {
  expect(fillGapsInDegrees([0, 20, 120], 3, () => true)).toEqual([
    70, 200, 280,
  ]);
});

test('a closed gap gets no line, however wide', () => {
  expect(fillGapsInDegrees([0, 60], 2, degrees => degrees === 30)).toEqual([
    20, 40,
  ]);
});

test('all gaps count as open if none is', () => {
  expect(fillGapsInDegrees([0, 160], 2, () => false)).toEqual([80, 260]);
});

test('gaps too narrow to get a line are not probed', () => {
  const isOpenAt = jest.fn(() => true);
  fillGapsInDegrees([0, 20, 120], 1, isOpenAt);
  expect(isOpenAt.mock.calls).toEqual([[240]]);
});
