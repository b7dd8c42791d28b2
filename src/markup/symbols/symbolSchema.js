import {z} from 'zod';
import {parsePath} from '../geometry/path';
import {CURRENT_COLOR} from './shapes';

const MAX_SYMBOL_SHAPE_COUNT = 400;
// A symbol is stored in each markup that shows it.
const MAX_SYMBOL_JSON_LENGTH = 100_000;

const MAX_COORDINATE = 100_000;

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const fractionSchema = z.number().min(0).max(1);

const shapeColorSchema = z.union([colorSchema, z.literal(CURRENT_COLOR)]);
const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const lengthSchema = z.number().min(0).max(MAX_COORDINATE);

function isDrawablePathData(data) {
  const {coordinates} = parsePath(data);
  return (
    coordinates.length > 0 &&
    coordinates.every(value => Math.abs(value) <= MAX_COORDINATE)
  );
}

const pathShapeSchema = z.object({
  kind: z.literal('path'),
  d: z
    .string()
    .max(MAX_SYMBOL_JSON_LENGTH, {abort: true})
    .refine(isDrawablePathData, 'd is not drawable SVG path data'),
  stroke: shapeColorSchema.nullable(),
  strokeWidth: lengthSchema,
  strokeOpacity: fractionSchema.optional(),
  dash: z.array(lengthSchema.min(0.01)).min(1).max(16).optional(),
  fill: shapeColorSchema.nullable(),
  fillOpacity: fractionSchema.optional(),
  fillRule: z.enum(['nonzero', 'evenodd']).optional(),
});

const textShapeSchema = z.object({
  kind: z.literal('text'),
  text: z.string().max(500),
  x: coordinateSchema,
  y: coordinateSchema,
  fontSize: lengthSchema.positive(),
  maxWidth: lengthSchema.positive().optional(),
  rotation: z.number().optional(),
  isBold: z.boolean(),
  color: shapeColorSchema,
});

export const symbolSchema = z
  .object({
    width: lengthSchema.min(0.01),
    height: lengthSchema.min(0.01),
    shapes: z
      .array(z.discriminatedUnion('kind', [pathShapeSchema, textShapeSchema]))
      .min(1)
      .max(MAX_SYMBOL_SHAPE_COUNT),
  })
  .refine(
    symbol => JSON.stringify(symbol).length <= MAX_SYMBOL_JSON_LENGTH,
    `symbol exceeds ${MAX_SYMBOL_JSON_LENGTH} characters`,
  );
