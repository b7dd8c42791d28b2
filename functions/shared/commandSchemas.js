import {z} from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_PROJECT_MEMBERS = 500;
export const MAX_FILE_PAGES = 5000;
export const MAX_SESSION_FILES = 50;
export const MAX_SESSION_ATTENDEES = 500;
export const MAX_SESSION_DAYS = 366;
export const PERMISSION_NAMES = ['markup', 'save', 'print', 'addDocuments'];

// Ids become Firestore path segments, so they must not contain a slash.
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);
const sessionId = z.string().regex(/^\d{9}$/);
const name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const fileReference = {projectId: idSchema, fileId: idSchema};
const checkoutReference = {...fileReference, checkoutId: idSchema};
const fileContent = {
  mediaId: idSchema,
  pageIds: z.array(idSchema).min(1).max(MAX_FILE_PAGES),
};
const lastPunchNumber = z.int().min(0).max(1_000_000);

export const permissionsSchema = z.object(
  Object.fromEntries(PERMISSION_NAMES.map(key => [key, z.boolean()])),
);

/** `message` is the error for an invalid address. A copied address can carry invisible direction marks. */
export const createEmailSchema = message =>
  z
    .string()
    .overwrite(text => text.replace(/\p{Cf}/gu, ''))
    .trim()
    .toLowerCase()
    .pipe(z.email({pattern: z.regexes.unicodeEmail, error: message}));

const newFile = {
  lastPunchNumber,
  name: z.string().trim().min(1).max(255),
  ...fileContent,
};

/** The arguments of each command of the `handleCommand` function. */
export const COMMAND_SCHEMAS = {
  createProject: z.object({projectId: idSchema, name}),
  addMember: z.object({
    projectId: idSchema,
    email: createEmailSchema(),
  }),
  removeMember: z.object({projectId: idSchema, userId: idSchema}),
  addFile: z.object({
    ...checkoutReference,
    ...newFile,
    directoryNames: z.array(name).max(10),
  }),
  checkOutFile: z.object(checkoutReference),
  checkInFile: z.object({
    ...checkoutReference,
    ...fileContent,
    lastPunchNumber,
  }),
  undoCheckout: z.object(checkoutReference),
  releaseLock: z.object({...fileReference, lockId: idSchema}),

  createSession: z.object({
    requestId: idSchema,
    projectId: idSchema,
    name,
    endsAt: z.int().positive(),
    fileIds: z.array(idSchema).min(1).max(MAX_SESSION_FILES),
    defaultPermissions: permissionsSchema,
  }),
  previewSession: z.object({sessionId}),
  joinSession: z.object({sessionId}),
  addSessionFile: z.object({
    sessionId,
    fileId: idSchema,
    newFile: z.object(newFile).optional(),
  }),
  setAttendeePermissions: z.object({
    sessionId,
    userId: idSchema,
    permissions: permissionsSchema.partial(),
  }),
  removeAttendee: z.object({sessionId, userId: idSchema}),
  endSession: z.object({sessionId}),
  allocatePunchNumber: z.object({
    sessionId,
    fileId: idSchema,
    markupId: idSchema,
    proposedNumber: lastPunchNumber,
  }),

  deleteAccount: z.object({}),
};
