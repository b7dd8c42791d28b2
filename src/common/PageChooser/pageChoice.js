import {z} from 'zod';
import {parsePageRange} from 'store/export/parsePageRange';

/** Returns `{pageIds}`, with null for every page, or `{errorText}`. */
export function resolveChosenPages({pageScope, pageRange}, pages, pageId) {
  if (pageScope === 'range') {
    return parsePageRange(pageRange, pages);
  }
  return {pageIds: pageScope === 'current' ? [pageId] : null};
}

/** Returns the schema of a form that has a PageChooser and the fields in `shape`. */
export function createPageChoiceSchema(pages, shape) {
  return z
    .object({
      ...shape,
      pageScope: z.enum(['all', 'current', 'range']),
      pageRange: z.string(),
    })
    .superRefine((values, context) => {
      const {errorText} = resolveChosenPages(values, pages);
      if (errorText) {
        context.addIssue({
          code: 'custom',
          path: ['pageRange'],
          message: errorText,
        });
      }
    });
}
