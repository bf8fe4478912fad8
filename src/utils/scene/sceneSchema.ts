import { z } from 'zod';
import {
  DEFAULT_DISPLAY,
  DEFAULT_EMITTER,
  DEFAULT_SCENE_NAME,
} from './defaults';
import {
  DAMPING_RANGE,
  LEVEL_COUNT_RANGE,
  MAX_CHARGE_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  POSITION_RANGE,
  RATE_RANGE,
  SPEED_RANGE,
  SPREAD_RANGE,
  STRENGTH_RANGE,
  STRENGTH_STEP,
  TIME_SCALES,
  type Range,
} from './limits';
import { countCodePoints } from './text';
import type { Charge, IdentitySource, Scene } from './types';

// Each message is the predicate of a sentence whose subject is the field.
export const OBJECT_MESSAGE = 'must be an object in { }';

function createRangeSchema({ min, max }: Range): z.ZodNumber {
  const message = `must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('must be text in quotes')
    .refine(
      text => countCodePoints(text) <= maxLength,
      `must be at most ${maxLength} characters long`,
    );
}

/** Matches `values` case-insensitively. */
export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value> {
  const message = `must be ${values.map(value => `"${value}"`).join(' or ')}`;
  return z
    .string(message)
    .trim()
    .toLowerCase()
    .pipe(z.literal(values, message));
}

const booleanSchema = z.boolean('must be true or false');
const positionSchema = createRangeSchema(POSITION_RANGE);

// An import replaces ids and dates, so an unusable one counts as missing.
const idSchema = z.string().min(1).optional().catch(undefined);
const dateSchema = z
  .string()
  .pipe(z.coerce.date())
  .transform(date => date.toISOString())
  .optional()
  .catch(undefined);

const chargeSchema = z.object(
  {
    id: idSchema,
    x: positionSchema,
    y: positionSchema,
    q: createRangeSchema(STRENGTH_RANGE)
      .refine(q => q !== 0, 'must be positive or negative')
      .refine(
        q => q % STRENGTH_STEP === 0,
        `must be a multiple of ${STRENGTH_STEP}`,
      ),
    label: createTextSchema(MAX_LABEL_LENGTH)
      .nullish()
      .transform(label => label || null),
  },
  OBJECT_MESSAGE,
);

export const displaySchema = z.object(
  {
    showFieldLines: booleanSchema.default(DEFAULT_DISPLAY.showFieldLines),
    showEquipotentials: booleanSchema.default(
      DEFAULT_DISPLAY.showEquipotentials,
    ),
    showHeatmap: booleanSchema.default(DEFAULT_DISPLAY.showHeatmap),
    showLabels: booleanSchema.default(DEFAULT_DISPLAY.showLabels),
    lineDensity: createEnumSchema(['low', 'medium', 'high']).default(
      DEFAULT_DISPLAY.lineDensity,
    ),
    equipotentialLevels: createRangeSchema(LEVEL_COUNT_RANGE)
      .int('must be a whole number')
      .default(DEFAULT_DISPLAY.equipotentialLevels),
    heatScale: createEnumSchema(['linear', 'log']).default(
      DEFAULT_DISPLAY.heatScale,
    ),
  },
  OBJECT_MESSAGE,
);

const emitterSchema = z.object(
  {
    x: positionSchema.default(DEFAULT_EMITTER.x),
    y: positionSchema.default(DEFAULT_EMITTER.y),
    angle: z.number('must be a finite number').default(DEFAULT_EMITTER.angle),
    testSign: z
      .literal([1, -1], 'must be 1 or -1')
      .default(DEFAULT_EMITTER.testSign),
    mode: createEnumSchema(['auto', 'pulse']).default(DEFAULT_EMITTER.mode),
    rate: createRangeSchema(RATE_RANGE).default(DEFAULT_EMITTER.rate),
    damped: booleanSchema.default(DEFAULT_EMITTER.damped),
    damping: createRangeSchema(DAMPING_RANGE).default(DEFAULT_EMITTER.damping),
    running: booleanSchema.default(DEFAULT_EMITTER.running),
    speed: createRangeSchema(SPEED_RANGE).default(DEFAULT_EMITTER.speed),
    spread: createRangeSchema(SPREAD_RANGE).default(DEFAULT_EMITTER.spread),
    timeScale: z
      .literal(TIME_SCALES, `must be ${TIME_SCALES.join(' or ')}`)
      .default(DEFAULT_EMITTER.timeScale),
    limited: booleanSchema.default(DEFAULT_EMITTER.limited),
  },
  OBJECT_MESSAGE,
);

/** Validates the scene in a file, in storage and in the draft. */
export const sceneSchema = z.object(
  {
    id: idSchema,
    name: createTextSchema(MAX_NAME_LENGTH)
      .nullish()
      .transform(name => (name?.trim() ? name : DEFAULT_SCENE_NAME)),
    law: createEnumSchema(['point', 'rod']).default('point'),
    // The length is checked first, so an oversized list is never validated.
    charges: z
      .custom<unknown[]>(Array.isArray, 'must be a list in [ ]')
      .refine(
        charges => charges.length <= MAX_CHARGE_COUNT,
        `must hold at most ${MAX_CHARGE_COUNT} charges`,
      )
      .pipe(z.array(chargeSchema)),
    display: displaySchema
      .nullish()
      .transform(display => display ?? DEFAULT_DISPLAY),
    emitter: emitterSchema
      .nullish()
      .transform(emitter => emitter ?? DEFAULT_EMITTER),
    createdAt: dateSchema,
    updatedAt: dateSchema,
  },
  OBJECT_MESSAGE,
);

/** Supplies missing dates, and ids that are missing or duplicated. */
export function completeScene(
  parsed: z.output<typeof sceneSchema>,
  { createId, now }: IdentitySource,
): Scene {
  const charges: Charge[] = [];
  for (const { id, ...charge } of parsed.charges) {
    const isUsable =
      id !== undefined && charges.every(other => other.id !== id);
    charges.push({ id: isUsable ? id : createId(), ...charge });
  }
  return {
    ...parsed,
    id: parsed.id ?? createId(),
    charges,
    createdAt: parsed.createdAt ?? now,
    updatedAt: parsed.updatedAt ?? now,
  };
}
