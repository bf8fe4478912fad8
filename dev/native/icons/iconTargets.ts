import { CANVAS_SIZE, VISIBLE_SIZE, type IconVariant } from './iconSvg';

export interface PngTarget {
  /** Relative to the project directory. */
  outputPath: string;
  variant: IconVariant;
  pixelSize: number;
  colorMode: 'rgba' | 'rgb' | 'grayscale';
}

const SQUARE: IconVariant = {
  layerIds: ['background', 'foreground'],
  viewBoxSize: VISIBLE_SIZE,
};
const CIRCLE: IconVariant = { ...SQUARE, cornerRadius: VISIBLE_SIZE / 2 };
export const ROUNDED_SQUARE: IconVariant = {
  ...SQUARE,
  cornerRadius: VISIBLE_SIZE / 5,
};
const ADAPTIVE_BACKGROUND: IconVariant = {
  layerIds: ['background'],
  viewBoxSize: CANVAS_SIZE,
};
const ADAPTIVE_FOREGROUND: IconVariant = {
  layerIds: ['foreground'],
  viewBoxSize: CANVAS_SIZE,
};

/** In dp on Android and in points on iOS. */
const LAUNCH_ICON_DIAMETER = 160;
/** Android scales every splash screen icon to this size. */
const SPLASH_CANVAS_DP = 288;
const PADDED_CIRCLE: IconVariant = {
  ...CIRCLE,
  viewBoxSize: (VISIBLE_SIZE * SPLASH_CANVAS_DP) / LAUNCH_ICON_DIAMETER,
};

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

type AndroidResource = [
  type: string,
  name: string,
  variant: IconVariant,
  sizeDp: number,
];

const ANDROID_RESOURCES: AndroidResource[] = [
  ['mipmap', 'ic_launcher', ROUNDED_SQUARE, 48],
  ['mipmap', 'ic_launcher_round', CIRCLE, 48],
  ['mipmap', 'ic_launcher_background', ADAPTIVE_BACKGROUND, 108],
  ['mipmap', 'ic_launcher_foreground', ADAPTIVE_FOREGROUND, 108],
  ['drawable', 'launch_icon', PADDED_CIRCLE, SPLASH_CANVAS_DP],
];

const ANDROID_TARGETS = ANDROID_RESOURCES.flatMap(
  ([type, name, variant, sizeDp]) =>
    Object.entries(ANDROID_DENSITY_SCALES).map(
      ([density, scale]): PngTarget => ({
        outputPath: `android/app/src/main/res/${type}-${density}/${name}.png`,
        variant,
        pixelSize: sizeDp * scale,
        colorMode: 'rgba',
      }),
    ),
);

const PLAY_STORE_TARGET: PngTarget = {
  outputPath: 'android/app/src/main/ic_launcher-playstore.png',
  variant: SQUARE,
  pixelSize: 512,
  colorMode: 'rgba',
};

const IOS_ASSET_CATALOG = 'ios/Fieldloom/Images.xcassets';

// Xcode derives the smaller app icons. The App Store rejects an alpha channel.
const IOS_TARGETS: PngTarget[] = [
  {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    variant: SQUARE,
    pixelSize: 1024,
    colorMode: 'rgb',
  },
  {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIconTinted.png`,
    variant: SQUARE,
    pixelSize: 1024,
    colorMode: 'grayscale',
  },
  ...[2, 3].map((scale): PngTarget => ({
    outputPath: `${IOS_ASSET_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    variant: CIRCLE,
    pixelSize: LAUNCH_ICON_DIAMETER * scale,
    colorMode: 'rgba',
  })),
];

export const PNG_TARGETS: PngTarget[] = [
  ...ANDROID_TARGETS,
  PLAY_STORE_TARGET,
  ...IOS_TARGETS,
];
