import {z} from 'zod';
import {calibrationSchema} from 'markup/measurement/calibration';
import {CUSTOM_COLUMN_KINDS, STATUSES} from 'markup/review';
import {markupFieldsSchema, markupSchema} from 'markup/schemas';
import {mediaIdSchema} from 'shared/mediaProtocol';

const authorshipShape = {
  authorId: z.string(),
  authorName: z.string(),
  importedAuthorName: z.string().optional(),
  createdAt: z.number(),
  modifiedAt: z.number(),
};

const CONTENT_SHAPES = {
  attachments: {
    markupId: z.string(),
    mediaId: mediaIdSchema,
    kind: z.enum(['photo', 'video', 'file']),
    name: z.string(),
    mimeType: z.string(),
    sizeBytes: z.number(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationSeconds: z.number().nullable(),
    capturedAt: z.number().nullable(),
    caption: z.string(),
    order: z.number(),
    drawings: z.array(markupFieldsSchema),
  },
  changes: {targetId: z.string(), field: z.string(), value: z.unknown()},
  replies: {markupId: z.string(), text: z.string()},
};

const MARKUP_KEYS = [
  'pageId',
  'type',
  'geometry',
  'style',
  'properties',
  'subject',
  'comment',
  'zIndex',
  'isLocked',
];

const VALUE_SCHEMAS = {
  status: z.enum(STATUSES),
  calibration: calibrationSchema,
  column: z.looseObject({
    name: z.string(),
    kind: z.enum(CUSTOM_COLUMN_KINDS),
    choices: z.array(z.string()),
  }),
};

function hasValidValue({field, value}) {
  const schema = Object.hasOwn(VALUE_SCHEMAS, field)
    ? VALUE_SCHEMAS[field]
    : z.string();
  return value === null || schema.safeParse(value).success;
}

const serverSchema = z.object({
  id: z.string(),
  ...authorshipShape,
  operationId: z.string(),
  updatedAt: z.number(),
});
const tombstoneSchema = serverSchema.extend({deleted: z.literal(true)});
const createLiveSchema = kind =>
  serverSchema.extend({...CONTENT_SHAPES[kind], deleted: z.literal(false)});

const LIVE_SCHEMAS = {
  markups: markupSchema.transform(({lockId, mediaId, ...markup}) => markup),
  attachments: createLiveSchema('attachments'),
  // The server's time orders changes, whatever the authors' clocks say.
  changes: createLiveSchema('changes')
    .refine(hasValidValue)
    .transform(change => ({...change, modifiedAt: change.updatedAt})),
  replies: createLiveSchema('replies'),
};

/** By record kind, the schema that turns a Firestore document into a local record. */
export const CLOUD_RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(LIVE_SCHEMAS).map(([kind, liveSchema]) => [
    kind,
    z.union([tombstoneSchema, liveSchema]),
  ]),
);

export function getRecordMediaId(record) {
  return record.mediaId ?? record.properties?.mediaId;
}

/** Returns the Firestore fields of a pending record, without `updatedAt`. The keys match firestore.rules. */
export function toCloudFields(kind, record, lockId) {
  const contentKeys =
    kind === 'markups' ? MARKUP_KEYS : Object.keys(CONTENT_SHAPES[kind]);
  const keys = [
    ...Object.keys(authorshipShape),
    ...(record.deleted ? [] : contentKeys),
  ];
  const fields = {
    ...Object.fromEntries(keys.map(key => [key, record[key]])),
    // At the top level also for an image markup, where serveMedia looks for it.
    mediaId: record.deleted ? undefined : getRecordMediaId(record),
    deleted: Boolean(record.deleted),
    operationId: record.pendingOperationId,
    lockId,
  };
  // The round trip removes undefined values, which Firestore rejects.
  return JSON.parse(JSON.stringify(fields));
}
