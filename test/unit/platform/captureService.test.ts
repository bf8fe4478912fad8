import { nativeViewShot } from './nativeModuleMocks';
import ReactNative, { type View } from 'react-native';
import { captureService } from '../../../src/utils/platform/phone/captureService';

const VIEW_TAG = 42;
const target = { view: {} as View, canvases: [] };

function mockViewTag(viewTag: number | null) {
  jest.spyOn(ReactNative, 'findNodeHandle').mockReturnValue(viewTag);
}

test('captures the target view as a base64 PNG', async () => {
  mockViewTag(VIEW_TAG);
  nativeViewShot.captureRef.mockResolvedValue('iVBORw0KGgo=');

  await expect(captureService.captureCanvas(target)).resolves.toBe(
    'iVBORw0KGgo=',
  );
  expect(nativeViewShot.captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});

test('passes no output size, which selects device resolution', async () => {
  mockViewTag(VIEW_TAG);

  await captureService.captureCanvas(target);

  const [, options] = nativeViewShot.captureRef.mock.calls[0];
  expect(options).not.toHaveProperty('width');
  expect(options).not.toHaveProperty('height');
});

test('rejects when the view is unmounted', async () => {
  mockViewTag(null);

  await expect(captureService.captureCanvas(target)).rejects.toThrow(
    'findNodeHandle failed',
  );
});

test('rejects when the native capture fails', async () => {
  mockViewTag(VIEW_TAG);
  nativeViewShot.captureRef.mockRejectedValue(new Error('No view found'));

  await expect(captureService.captureCanvas(target)).rejects.toThrow(
    'No view found',
  );
});
