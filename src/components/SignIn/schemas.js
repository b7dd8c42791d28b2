import {z} from 'zod';
import {accountText} from 'localization/account';
import {profileSchema} from 'services/firebase/profile';
import {createEmailSchema} from 'shared/commandSchemas';

export const MIN_PASSWORD_LENGTH = 8;

const email = createEmailSchema(accountText.emailInvalid);

export const resetPasswordSchema = z.object({email});

export const signInSchema = z.object({
  email,
  password: z.string().min(1, accountText.passwordMissing),
});

export const createAccountSchema = z.object({
  displayName: profileSchema.shape.displayName,
  email,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, accountText.passwordRule(MIN_PASSWORD_LENGTH)),
});
