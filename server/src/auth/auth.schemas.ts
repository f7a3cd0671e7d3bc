import { z } from 'zod';
import { timestampSchema } from '../common/field-schemas.js';
import { roleEnum } from '../database/tables/index.js';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const sendCodeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'SendCodeRequest' });
export type SendCodeRequest = z.output<typeof sendCodeRequestSchema>;

export const verifyCodeRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string(`Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`)
      .overwrite((code) => code.replace(/\s/g, ''))
      .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
  })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.output<typeof verifyCodeRequestSchema>;

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(roleEnum.enumValues).meta({ id: 'Role' }).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.input<typeof userSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'SignInResult' });
export type SignInResult = z.input<typeof signInResultSchema>;
