import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { recordPicture } from '../../utils/drawing/primitives';

/** Returns a shared picture and a setter that needs no React render. */
export function usePictureSlot(): [
  SharedValue<SkPicture>,
  (picture: SkPicture) => void,
] {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const sharedPicture = useSharedValue(emptyPicture);
  const showPicture = useCallback(
    (picture: SkPicture) => {
      // On phones the UI thread may still read the previous picture, so the
      // garbage collector frees it. CanvasKit has no collector and no threads.
      if (Platform.OS === 'web') {
        sharedPicture.get().dispose();
      }
      sharedPicture.set(picture);
    },
    [sharedPicture],
  );
  return [sharedPicture, showPicture];
}
