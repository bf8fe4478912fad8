import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './limits';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}

/** Converts typed text to the label that a charge stores. */
export function normalizeLabel(text: string): string | null {
  return truncateText(text, MAX_LABEL_LENGTH).trim() || null;
}

/** Returns why a typed, trimmed `name` is invalid, or null if it is valid. */
export function getNameError(name: string): string | null {
  if (name === '') {
    return 'Give the scene a name.';
  }
  return countCodePoints(name) > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters.`
    : null;
}

/** Appends `suffix`, truncating `name` so that the result is a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const stemLength = MAX_NAME_LENGTH - countCodePoints(suffix) - 1;
  return `${truncateText(name, stemLength).trimEnd()} ${suffix}`;
}

/** Formats with at most two decimals and a typographic minus sign. */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(2))).replace('-', '−');
}

export function formatStrength(q: number): string {
  return q > 0 ? `+${formatNumber(q)}` : formatNumber(q);
}

export function formatChargeCount(count: number): string {
  return count === 1 ? '1 charge' : `${count} charges`;
}

export function formatTimeScale(timeScale: number): string {
  return timeScale === 1 ? '1×' : `1/${1 / timeScale}×`;
}
