import { Skia } from '@shopify/react-native-skia';
import type { CaptureService } from '../../../src/utils/platform/services';

/** Composites Skia's own snapshots, since a page cannot photograph its views. */
export const browserCapture: CaptureService = {
  async captureCanvas({ canvases }) {
    const layers = canvases.map(canvas => {
      const texture = canvas.makeImageSnapshot();
      const layer = texture.makeNonTextureImage();
      texture.dispose();
      if (!layer) {
        throw new Error('Skia could not read the pixels of a canvas.');
      }
      return layer;
    });
    const surface = Skia.Surface.Make(layers[0].width(), layers[0].height());
    if (!surface) {
      throw new Error('Skia could not allocate the capture surface.');
    }
    for (const layer of layers) {
      surface.getCanvas().drawImage(layer, 0, 0);
      layer.dispose();
    }
    const image = surface.makeImageSnapshot();
    const base64 = image.encodeToBase64();
    image.dispose();
    surface.dispose();
    return base64;
  },
};
