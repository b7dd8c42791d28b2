import {z} from 'zod';
import {calibrationSchema} from 'markup/measurement/calibration';
import {CUSTOM_FIELD_PREFIX, CUSTOM_COLUMN_KINDS} from 'markup/review';
import {markupFieldsSchema, markupSchema} from 'markup/schemas';
import {PRIVATE_DATA_VERSION} from '../annotations/privateData';
import {STATES_BY_STATUS} from '../annotations/reviewStates';

// Ids become storage keys and Firestore document ids.
const idSchema = z.string().regex(/^[\w-]{1,128}$/);

const recordShape = {
  id: idSchema,
  authorId: z.string(),
  authorName: z.string(),
  importedAuthorName: z.string().optional(),
  createdAt: z.number(),
  modifiedAt: z.number(),
};

function createChangeSchema(field, value) {
  return z.object({...recordShape, targetId: z.string(), field, value});
}

function createDataSchema(shape) {
  return z.object({version: z.literal(PRIVATE_DATA_VERSION), ...shape});
}

function createAnnotationSchema(shape) {
  const snapshot = z.object({
    texts: z.array(z.string()),
    numbers: z.array(z.number()),
  });
  return createDataSchema({snapshot, ...shape});
}

const mediaSchema = z.object({id: idSchema, name: z.string()});

const customChangesSchema = z.array(
  createChangeSchema(
    z.string().startsWith(CUSTOM_FIELD_PREFIX),
    z.union([z.string(), z.number()]),
  ),
);

const columnSchema = z.object({
  isDeleted: z.boolean().optional(),
  name: z.string(),
  kind: z.enum(CUSTOM_COLUMN_KINDS),
  choices: z.array(z.string()),
});

export const markupDataSchema = createAnnotationSchema({
  markup: markupSchema.refine(
    ({id, deleted}) => !deleted && idSchema.safeParse(id).success,
  ),
  media: mediaSchema.optional(),
});

export const customValuesDataSchema = createDataSchema({
  changes: customChangesSchema,
});

export const replyDataSchema = createAnnotationSchema({
  reply: z.object({...recordShape, text: z.string()}),
});

export const statusDataSchema = createAnnotationSchema({
  change: createChangeSchema(
    z.literal('status'),
    z.enum(Object.keys(STATES_BY_STATUS)),
  ),
});

export const attachmentDataSchema = createAnnotationSchema({
  attachment: z.looseObject({
    ...recordShape,
    kind: z.enum(['photo', 'video', 'file']),
    name: z.string(),
    sizeBytes: z.number(),
    width: z.number().positive().nullable(),
    height: z.number().positive().nullable(),
    drawings: z.array(markupFieldsSchema),
    caption: z.string(),
    order: z.number(),
  }),
  media: mediaSchema,
});

export const viewportDataSchema = createDataSchema({
  change: createChangeSchema(z.literal('calibration'), calibrationSchema),
});

export const catalogDataSchema = createDataSchema({
  columnChanges: z.array(createChangeSchema(z.literal('column'), columnSchema)),
  lastPunchNumber: z.int().nonnegative(),
});

/** The data that an export adds to an object of the original: the catalog or another program's annotation. */
export const amendmentDataSchema = z.union([
  catalogDataSchema,
  customValuesDataSchema.strict(),
]);
