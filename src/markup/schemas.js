import {z} from 'zod';
import {MARKUP_TYPES} from './markupTypes';
import {LENGTH_UNITS} from './measurement/units';
import {DASH_STYLES, LINE_END_STYLES, TEXT_ALIGNMENTS} from './style';
import {
  colorSchema,
  fractionSchema,
  symbolSchema,
} from './symbols/symbolSchema';
import {TYPE_DEFINITIONS} from './types';

export const MAX_COMMENT_LENGTH = 4000;
export const MAX_SUBJECT_LENGTH = 200;
export const MAX_FIELD_LENGTH = 60;

const MAX_COORDINATE = 1_000_000;
const MAX_LINE_WIDTH = 48;
const MAX_FONT_SIZE = 144;

// A pen stroke has hundreds of numbers, and a schema per number is slow without a JIT.
const coordinatesSchema = z.custom(
  value =>
    Array.isArray(value) &&
    value.length % 2 === 0 &&
    value.every(
      number => typeof number === 'number' && Math.abs(number) < MAX_COORDINATE,
    ),
  'expected an even count of finite coordinates',
);

const lengthSchema = z.number().positive().max(MAX_COORDINATE);

const styleSchema = z
  .object({
    color: colorSchema,
    width: lengthSchema.max(MAX_LINE_WIDTH),
    opacity: fractionSchema,
    dash: z.enum(DASH_STYLES),
    fillColor: colorSchema.nullable(),
    fillOpacity: fractionSchema,
    startStyle: z.enum(LINE_END_STYLES),
    endStyle: z.enum(LINE_END_STYLES),
    arcSize: lengthSchema,
    fontSize: lengthSchema.max(MAX_FONT_SIZE),
    isBold: z.boolean(),
    textAlign: z.enum(TEXT_ALIGNMENTS),
    hasBorder: z.boolean(),
    size: lengthSchema,
  })
  .partial();

const propertiesSchema = z
  .object({
    sheetScale: lengthSchema,
    rotation: z.number(),
    textRotation: z.number(),
    strokeOffsets: z.array(z.int().nonnegative()).min(1),
    shapeSize: z.tuple([lengthSchema, lengthSchema]),
    isRectangular: z.boolean(),
    hasNote: z.boolean(),
    notePosition: z.tuple([z.number(), z.number()]),
    isNoteLeftward: z.boolean(),
    boxWidth: lengthSchema,
    mediaId: z.string().min(1).max(128),
    aspectRatio: lengthSchema,
    crop: z.object({
      x: fractionSchema,
      y: fractionSchema,
      width: fractionSchema.positive(),
      height: fractionSchema.positive(),
    }),
    symbolId: z.string().max(64),
    symbol: symbolSchema,
    fields: z.record(z.string().max(32), z.string().max(MAX_FIELD_LENGTH)),
    punchNumber: z.int().positive().nullable(),
    isFlipped: z.boolean(),
    title: z.string().max(MAX_FIELD_LENGTH),
    timezoneOffset: z.number().min(-1440).max(1440),
    depth: z.number().positive(),
    depthUnit: z.enum(LENGTH_UNITS),
  })
  .partial();

const templateShape = {
  type: z.enum(MARKUP_TYPES),
  style: styleSchema,
  properties: propertiesSchema,
  subject: z.string().max(MAX_SUBJECT_LENGTH),
  comment: z.string().max(MAX_COMMENT_LENGTH),
};

const fieldsShape = {
  ...templateShape,
  pageId: z.string().min(1),
  geometry: coordinatesSchema,
};

function hasValidProperties({type, properties}) {
  const hasCloudProperty = properties.isRectangular || properties.hasNote;
  return (
    (type === 'cloud' || !hasCloudProperty) &&
    (TYPE_DEFINITIONS[type].hasRequiredProperties?.(properties) ?? true)
  );
}

function hasValidGeometry({type, geometry, properties}) {
  const {minPointCount, maxPointCount} = TYPE_DEFINITIONS[type];
  const {strokeOffsets = [], isRectangular, hasNote, notePosition} = properties;
  const pointCount = geometry.length / 2;
  return (
    pointCount >= minPointCount &&
    pointCount <= maxPointCount &&
    (!isRectangular || pointCount === 4) &&
    (notePosition !== undefined || !(hasNote || type === 'callout')) &&
    strokeOffsets.every(
      (offset, index) =>
        offset % 2 === 0 &&
        offset < (strokeOffsets[index + 1] ?? geometry.length),
    )
  );
}

function isDrawable(markup) {
  return hasValidProperties(markup) && hasValidGeometry(markup);
}

const NOT_DRAWABLE = 'geometry and properties do not match the markup type';

export const templateSchema = z
  .object({
    ...templateShape,
    // These describe one placed markup's geometry.
    properties: propertiesSchema.omit({
      strokeOffsets: true,
      notePosition: true,
    }),
  })
  .refine(hasValidProperties, 'properties do not match the markup type');

/** The fields that a tool produces, before the app adds the id, author and dates. */
export const markupFieldsSchema = z
  .object(fieldsShape)
  .refine(isDrawable, NOT_DRAWABLE);

/** A stored record. Keys that storage or sync add are kept. */
export const markupSchema = z
  .looseObject({
    ...fieldsShape,
    id: z.string().min(1),
    authorId: z.string(),
    authorName: z.string(),
    importedAuthorName: z.string().optional(),
    createdAt: z.number(),
    modifiedAt: z.number(),
    zIndex: z.number(),
    isLocked: z.boolean(),
    deleted: z.boolean(),
  })
  .refine(markup => markup.deleted || isDrawable(markup), NOT_DRAWABLE);
