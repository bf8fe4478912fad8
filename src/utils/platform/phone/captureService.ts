import { captureRef } from 'react-native-view-shot';
import type { CaptureService, CaptureTarget } from '../services';

/** `target.view` needs `collapsable={false}`, or it has no native view. */
async function captureCanvas(target: CaptureTarget): Promise<string> {
  // The default `tmpfile` result can be in Android's external cache, which
  // react-native-share cannot serve.
  return captureRef(target.view, { format: 'png', result: 'base64' });
}

export const captureService: CaptureService = { captureCanvas };
