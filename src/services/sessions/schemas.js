import {z} from 'zod';
import {pinnedFileSchema} from 'services/projects/schemas';
import {idSchema, permissionsSchema} from 'shared/commandSchemas';

export const MAX_MESSAGE_LENGTH = 1000;

export const sessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  projectId: idSchema,
  hostId: z.string(),
  hostName: z.string(),
  state: z.enum(['active', 'ended']),
  createdAt: z.number(),
  endsAt: z.number(),
  endedAt: z.number().optional(),
  files: z.record(idSchema, pinnedFileSchema),
});

export const attendeeSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  initials: z.string(),
  color: z.string(),
  joinedAt: z.number(),
  permissions: permissionsSchema,
});

export const presenceSchema = z.object({
  id: z.string(),
  online: z.boolean(),
  followingId: z.string().nullable(),
  updatedAt: z.number(),
});

export const viewportSchema = z.object({
  fileId: idSchema,
  pageId: z.string(),
  x: z.number(),
  y: z.number(),
  zoom: z.number().positive(),
});

export const messageSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  text: z.string(),
  updatedAt: z.number(),
});

export const activitySchema = z.object({
  id: z.string(),
  kind: z.enum([
    'started',
    'joined',
    'removed',
    'permissionsChanged',
    'fileAdded',
    'ended',
  ]),
  actorName: z.string().optional(),
  subjectName: z.string().optional(),
  permissions: permissionsSchema.partial().optional(),
  createdAt: z.number(),
});
