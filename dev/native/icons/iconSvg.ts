import { DOMParser, XMLSerializer } from '@xmldom/xmldom';

/** Side of the source's canvas, in SVG user units. */
export const CANVAS_SIZE = 1080;
/** Side of the central square that a launcher shows, in SVG user units. */
export const VISIBLE_SIZE = 720;

export interface IconVariant {
  layerIds: ('background' | 'foreground')[];
  /** Side of the centred viewBox. */
  viewBoxSize: number;
  /** When set, clips to the visible square with this corner radius. */
  cornerRadius?: number;
}

function clipToVisibleSquare(markup: string, cornerRadius: number): string {
  const origin = -VISIBLE_SIZE / 2;
  return [
    '<clipPath id="outline">',
    `<rect x="${origin}" y="${origin}" width="${VISIBLE_SIZE}" height="${VISIBLE_SIZE}" rx="${cornerRadius}"/>`,
    '</clipPath>',
    `<g clip-path="url(#outline)">${markup}</g>`,
  ].join('\n');
}

export function createVariantSvg(
  sourceSvg: string,
  variant: IconVariant,
): string {
  const source = new DOMParser().parseFromString(sourceSvg, 'image/svg+xml');

  function serializeElement(id: string): string {
    const element = source.getElementById(id);
    if (element === null) {
      throw new Error(`sourceSvg has no element with id "${id}"`);
    }
    return new XMLSerializer().serializeToString(element);
  }

  const { layerIds, viewBoxSize, cornerRadius } = variant;
  const origin = -viewBoxSize / 2;
  const layers = layerIds.map(serializeElement).join('\n');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">`,
    serializeElement('definitions'),
    cornerRadius === undefined
      ? layers
      : clipToVisibleSquare(layers, cornerRadius),
    '</svg>\n',
  ].join('\n');
}
