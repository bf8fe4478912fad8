import type { z } from 'zod';
import { truncateText } from './text';

/** `cause` is a sentence for the user. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; cause: string };

const MAX_QUOTED_LENGTH = 48;

function describeValue(value: unknown): string {
  if (value === undefined) {
    return 'missing';
  }
  if (typeof value === 'string') {
    const excerpt = truncateText(value, MAX_QUOTED_LENGTH);
    return `the text "${excerpt}${excerpt === value ? '' : '…'}"`;
  }
  if (Array.isArray(value)) {
    return `a list of ${value.length}`;
  }
  const isObject = typeof value === 'object' && value !== null;
  return isObject ? 'an object' : String(value);
}

function describePath(path: readonly PropertyKey[]): string {
  const key = path.at(-1);
  const parentKey = path.at(-2);
  if (key === undefined) {
    return 'The content';
  }
  if (typeof key === 'number') {
    return `Charge ${key + 1}`;
  }
  if (typeof parentKey === 'number') {
    return `Charge ${parentKey + 1}: "${String(key)}"`;
  }
  const isNested = parentKey !== undefined && parentKey !== 'scene';
  return `"${isNested ? `${String(parentKey)}.` : ''}${String(key)}"`;
}

/** Parses `text` as JSON and validates it. Reports the first violation. */
export function parseJson<Value>(
  text: string,
  schema: z.ZodType<Value>,
): ParseResult<Value> {
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: false, cause: 'It is empty.' };
  }
  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch (error) {
    const cause = `It is not valid JSON (${(error as Error).message}).`;
    return { isValid: false, cause };
  }
  const result = schema.safeParse(json, { reportInput: true, jitless: true });
  if (result.success) {
    return { isValid: true, value: result.data };
  }
  const { path, message, input } = result.error.issues[0];
  const cause = `${describePath(path)} ${message}, but it is ${describeValue(input)}.`;
  return { isValid: false, cause };
}
