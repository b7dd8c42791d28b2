import {z} from 'zod';
import {idSchema} from 'shared/commandSchemas';

export const projectSchema = z.object({
  id: idSchema,
  name: z.string(),
  adminId: z.string(),
  memberIds: z.array(z.string()),
});

const lockSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('checkout'),
    id: z.string(),
    holderId: z.string(),
    holderName: z.string(),
  }),
  z.object({
    kind: z.literal('session'),
    id: z.string(),
    sessionName: z.string(),
    expiresAt: z.number(),
  }),
]);

/** The fields of a file that a session also keeps for its guests. */
export const pinnedFileSchema = z.object({
  name: z.string(),
  version: z.int(),
  mediaId: idSchema,
  sizeBytes: z.number(),
  pageIds: z.array(idSchema),
});

export const fileSchema = pinnedFileSchema.extend({
  id: idSchema,
  directoryNames: z.array(z.string()),
  revision: z.int(),
  lock: lockSchema.nullable(),
  tiles: z
    .object({
      mediaId: idSchema,
      box: z.array(z.number()).length(4),
      rotation: z.literal([0, 90, 180, 270]),
    })
    .nullable(),
  updatedAt: z.number(),
});
