import {z} from 'zod';
import {createPageChoiceSchema} from 'common/PageChooser/pageChoice';

export function createShareSchema(pages) {
  return createPageChoiceSchema(pages, {
    format: z.enum(['editable', 'flattened', 'print']),
    omitVideos: z.boolean(),
  });
}
