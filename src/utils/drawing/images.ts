import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

export const CHANNEL_COUNT = 4;

/** Creates an image from unpremultiplied RGBA pixels. The caller disposes it. */
export function createImage(
  pixels: ArrayBufferLike,
  width: number,
  height: number,
): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels));
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
    data,
    CHANNEL_COUNT * width,
  );
  data.dispose();
  if (!image) {
    throw new Error(`Skia could not allocate a ${width}x${height} image.`);
  }
  return image;
}
