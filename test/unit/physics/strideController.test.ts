import {
  createStrideController,
  MAX_STRIDE,
  type StrideController,
} from '../../../src/utils/physics/lines/strideController';

function countFramesUntilChange(controller: StrideController, usage: number) {
  const stride = controller.getStride();
  for (let frameCount = 1; frameCount <= 100; frameCount++) {
    controller.recordFit(usage);
    if (controller.getStride() !== stride) {
      return frameCount;
    }
  }
  return Infinity;
}

function recordOverruns(...progressValues: number[]) {
  const controller = createStrideController();
  progressValues.forEach(controller.recordOverrun);
  return controller;
}

test('a first frame far over its budget sets the stride at once', () => {
  expect(recordOverruns(0.1).getStride()).toBe(16);
});

test('one slight overrun leaves the stride', () => {
  expect(recordOverruns(0.9).getStride()).toBe(1);
});

test('two slight overruns in a row double the stride', () => {
  expect(recordOverruns(0.9, 0.9).getStride()).toBe(2);
});

test('the stride is limited', () => {
  expect(recordOverruns(0).getStride()).toBe(MAX_STRIDE);
});

test('the stride stays while twice the lines would barely fit', () => {
  expect(countFramesUntilChange(recordOverruns(0.1), 0.48)).toBe(Infinity);
});

test('each reduction of the stride takes twice as many fast frames', () => {
  const controller = recordOverruns(0.1);
  const frameCounts = Array.from({ length: 3 }, () =>
    countFramesUntilChange(controller, 0.1),
  );
  expect(frameCounts).toEqual([4, 8, 16]);
  expect(controller.getStride()).toBe(2);
});

test('3,600 lines stay thinned to at most 300 however fast they are traced', () => {
  const controller = createStrideController();
  controller.setLineCount(3600);
  for (let frame = 0; frame < 100; frame++) {
    controller.recordFit(0.01);
  }
  expect(controller.getStride()).toBe(16);
});
