/** The colours of the canvas. The theme of the controls builds on them. */
export interface Palette {
  background: string;
  surface: string;
  outline: string;
  text: string;
  secondaryText: string;
  fieldLine: string;
  positive: string;
  negative: string;
  chargeGlyph: string;
  positiveContour: string;
  negativeContour: string;
  zeroContour: string;
  /** Fills of the emitter and its particles. */
  amber: string;
  onAmber: string;
  /** Amber with enough contrast for thin strokes on `background`. */
  amberStroke: string;
  force: string;
  velocity: string;
  /** Evenly spaced stops from weak to strong, with alpha. */
  heatRamp: readonly string[];
}

export const DARK_PALETTE: Palette = {
  background: '#0B1426',
  surface: '#16223A',
  outline: '#2C3B59',
  text: '#EEF3FC',
  secondaryText: '#A9B7D0',
  fieldLine: '#DCE6F7',
  positive: '#F0503F',
  negative: '#2F86F5',
  chargeGlyph: '#FFFFFF',
  positiveContour: '#FF9484B3',
  negativeContour: '#7DB8FFB3',
  zeroContour: '#A3A9B5CC',
  amber: '#FFC24B',
  onAmber: '#2B1B00',
  amberStroke: '#FFC24B',
  force: '#F79BE6',
  velocity: '#6FE8B8',
  heatRamp: ['#27307A00', '#31489A8C', '#25679BCC', '#128591E6', '#2F9E73F2'],
};

export const LIGHT_PALETTE: Palette = {
  background: '#FBFAF6',
  surface: '#FFFFFF',
  outline: '#D9DBDF',
  text: '#14213A',
  secondaryText: '#515E77',
  fieldLine: '#22304D',
  positive: '#D93A2B',
  negative: '#1B66D1',
  chargeGlyph: '#FFFFFF',
  positiveContour: '#CF3A2BA6',
  negativeContour: '#1B5FC7A6',
  zeroContour: '#6E727ACC',
  amber: '#FFB82E',
  onAmber: '#2B1B00',
  amberStroke: '#C47A00',
  force: '#A8269A',
  velocity: '#087A55',
  heatRamp: ['#F4F7C200', '#DFF0A899', '#ABDE9CCC', '#6CC7A4E6', '#38ABB0F2'],
};
