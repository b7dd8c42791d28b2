import {addDays} from 'date-fns/addDays';
import {endOfDay} from 'date-fns/endOfDay';
import {z} from 'zod';
import {createNameSchema} from 'common/createNameSchema';
import {sessionsText} from 'localization/sessions';
import {
  MAX_SESSION_DAYS,
  MAX_SESSION_FILES,
  permissionsSchema,
} from 'shared/commandSchemas';

const isAllowedEnd = date =>
  endOfDay(date) > new Date() &&
  endOfDay(date) < addDays(new Date(), MAX_SESSION_DAYS);

export const setupSchema = z.object({
  name: createNameSchema(),
  endDate: z.date().refine(isAllowedEnd, sessionsText.endDateInvalid),
  projectId: z.string(),
  documentIds: z
    .array(z.string())
    .min(1, sessionsText.chooseDocuments)
    .max(MAX_SESSION_FILES, sessionsText.tooManyDocuments),
  defaultPermissions: permissionsSchema,
});
