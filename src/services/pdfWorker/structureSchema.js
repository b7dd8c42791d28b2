import {z} from 'zod';

const boundsSchema = z.array(z.number()).length(4);

/** A region of a page with a drawing scale that the PDF declares (/VP). Of overlapping ones, the last applies. */
const viewportSchema = z.object({
  bounds: boundsSchema,
  realPerPoint: z.number().positive(),
  // As the PDF spells them. AutoCAD leaves both empty.
  unitLabel: z.string(),
  ratioLabel: z.string(),
});

const pageSchema = z.object({
  id: z.string(),
  // Names the page's cached images and text. It survives page edits, and changes with a new revision of the file.
  contentId: z.string(),
  label: z.string(),
  box: boundsSchema,
  rotation: z.literal([0, 90, 180, 270]),
  userUnit: z.number().positive(),
  viewports: z.array(viewportSchema),
});

const destinationShape = {
  // Null when the destination's page is not in the document.
  pageId: z.string().nullable(),
  // The part of the page to show, in user space. Null for the whole page.
  bounds: boundsSchema.nullable(),
};

/** The outline is a flat list in reading order: each bookmark follows its parent. */
const bookmarkSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  title: z.string(),
  uri: z.string().nullable(),
  ...destinationShape,
  // False for a heading that never had a destination.
  isPageMissing: z.boolean(),
});

/** A link has either a destination or a URI. */
const linkSchema = z.object({
  pageId: z.string(),
  bounds: boundsSchema,
  destination: z.object(destinationShape).nullable(),
  uri: z.string().nullable(),
});

/** What the app knows about a PDF without opening it: the JSON file at `document.structurePath`. */
export const structureSchema = z.object({
  // Changes whenever the pages do. A bookmark edit changes `filePath` but not this.
  contentVersion: z.string(),
  pages: z.array(pageSchema).min(1),
  outline: z.array(bookmarkSchema),
  links: z.array(linkSchema),
  annotations: z.array(z.looseObject({id: z.string(), pageId: z.string()})),
  customColumns: z.array(z.looseObject({id: z.string()})),
  permissions: z.object({
    canAnnotate: z.boolean(),
    canModify: z.boolean(),
    canPrint: z.boolean(),
  }),
  isEncrypted: z.boolean(),
  requiresPassword: z.boolean(),
  isSigned: z.boolean(),
  // The DocMDP level of a certification signature. 1 and 2 forbid annotations; 3 allows them.
  certificationLevel: z.number().nullable(),
});
