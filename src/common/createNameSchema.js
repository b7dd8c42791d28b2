import {z} from 'zod';
import {commonText} from 'localization/common';
import {MAX_NAME_LENGTH} from 'shared/commandSchemas';

export function createNameSchema(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .trim()
    .min(1, commonText.required)
    .max(maxLength, commonText.tooLong(maxLength));
}
