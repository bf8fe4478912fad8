import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { recordPicture } from '../../utils/drawing/primitives';

/** The UI thread reads a picture asynchronously, so disposal lags behind. */
const RETAINED_PICTURE_COUNT = 8;

/** Returns a shared picture and a setter that needs no React render. */
export function usePictureSlot(): [
  SharedValue<SkPicture>,
  (picture: SkPicture) => void,
] {
  const [retainedPictures] = useState(() => [recordPicture(() => {})]);
  const sharedPicture = useSharedValue(retainedPictures[0]);
  const showPicture = useCallback(
    (picture: SkPicture) => {
      sharedPicture.set(picture);
      retainedPictures.push(picture);
      if (retainedPictures.length > RETAINED_PICTURE_COUNT) {
        retainedPictures.shift()?.dispose();
      }
    },
    [retainedPictures, sharedPicture],
  );
  return [sharedPicture, showPicture];
}
