import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Size } from '../interaction/viewport';
import type { Point } from '../physics/geometry';

export const CANVAS_FONT_FAMILY = 'CanvasText';

export interface TextBlock extends Size {
  paragraph: SkParagraph;
}

const MAX_CACHE_SIZE = 128;
const LAYOUT_WIDTH = 1000;

/** Lays out single lines of text, with a least-recently-used cache. */
export class TextShaper {
  private readonly blocks = new Map<string, TextBlock>();

  constructor(private readonly fonts: SkTypefaceFontProvider) {}

  /** The result is valid for the current frame. */
  shapeText(text: string, fontSize: number, color: string): TextBlock {
    const key = `${fontSize} ${color} ${text}`;
    const block =
      this.blocks.get(key) ?? this.createBlock(text, fontSize, color);
    this.blocks.delete(key);
    this.blocks.set(key, block);
    if (this.blocks.size > MAX_CACHE_SIZE) {
      const [[oldestKey, oldestBlock]] = this.blocks;
      oldestBlock.paragraph.dispose();
      this.blocks.delete(oldestKey);
    }
    return block;
  }

  private createBlock(
    text: string,
    fontSize: number,
    color: string,
  ): TextBlock {
    // Unlike drawText, a paragraph falls back to system fonts for other scripts.
    const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 }, this.fonts);
    builder.pushStyle({
      fontFamilies: [CANVAS_FONT_FAMILY],
      fontSize,
      color: Skia.Color(color),
    });
    builder.addText(text.replace(/\s/g, ' '));
    const paragraph = builder.build();
    // The native builder has no `dispose`, although its type declares one.
    builder.dispose?.();
    paragraph.layout(LAYOUT_WIDTH);
    return {
      paragraph,
      width: Math.max(0, paragraph.getLongestLine()),
      height: paragraph.getHeight(),
    };
  }
}

export function drawCenteredText(
  canvas: SkCanvas,
  { paragraph, width, height }: TextBlock,
  center: Point,
): void {
  paragraph.paint(canvas, center.x - width / 2, center.y - height / 2);
}
