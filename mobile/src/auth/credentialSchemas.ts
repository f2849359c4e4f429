import * as z from 'zod/mini';

import { i18n } from '@/i18n';

// The server enforces the same limits.
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const RESET_CODE_PATTERN = /^\d{8}$/;

const t = i18n.getFixedT(null, 'auth', 'validation');

export const emailSchema = z.pipe(
  z
    .string()
    .check(
      z.trim(),
      z.minLength(1, { error: () => t('emailMissing') }),
      z.maxLength(MAX_EMAIL_LENGTH, { error: () => t('emailInvalid') }),
    ),
  z.email({ pattern: z.regexes.unicodeEmail, error: () => t('emailInvalid') }),
);

const maxPasswordLength = z.maxLength(MAX_PASSWORD_LENGTH, { error: () => t('passwordTooLong') });

export const currentPasswordSchema = z
  .string()
  .check(z.minLength(1, { error: () => t('passwordMissing') }), maxPasswordLength);

export const newPasswordSchema = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, { error: () => t('passwordTooShort') }),
    maxPasswordLength,
  );

export const resetCodeSchema = z.string().check(
  z.overwrite((code) => code.replace(/[\s-]/g, '')),
  z.regex(RESET_CODE_PATTERN, { error: () => t('codeInvalid') }),
);
