import {z} from 'zod';
import {parsePageRange} from 'store/export/parsePageRange';

/** Returns `{pageIds}`, with null for every page, or `{errorText}`. */
export function resolveChosenPages({pageScope, pageRange}, pages, pageId) {
  if (pageScope === 'range') {
    return parsePageRange(pageRange, pages);
  }
  return {pageIds: pageScope === 'current' ? [pageId] : null};
}

export function createShareSchema(pages, currentPageId) {
  return z
    .object({
      format: z.enum(['editable', 'flattened', 'print']),
      pageScope: z.enum(['all', 'current', 'range']),
      pageRange: z.string(),
      omitVideos: z.boolean(),
    })
    .superRefine((values, context) => {
      const {errorText} = resolveChosenPages(values, pages, currentPageId);
      if (errorText) {
        context.addIssue({
          code: 'custom',
          path: ['pageRange'],
          message: errorText,
        });
      }
    });
}
