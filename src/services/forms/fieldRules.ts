import { z } from 'zod';

import { deviceRegion } from '@/device/system';
import { t } from '@/translations/i18n';
import { UserError } from '@/utils/errors';
import { cleanPhone, holdsTwoNumbers, isDialable, isValidPhone } from '@/utils/phones';
import { cleanLine, cleanText, fitsIn } from '@/utils/text';

export const LIMITS = { name: 100, label: 40, note: 5000, address: 300, phones: 5, photos: 10 };

// Far more than cleaning could bring within any limit, so it is refused unread.
const HOPELESS_LENGTH = 100_000;

const limitedText = (limit: number, clean: (text: string) => string): z.ZodType<string, string> => {
  const tooLong = t('invalid.tooLong', { limit: limit.toLocaleString('en') });
  return z
    .string()
    .max(HOPELESS_LENGTH, tooLong)
    .transform(clean)
    .refine((text) => fitsIn(text, limit), tooLong);
};

export const lineRule = (limit: number): z.ZodType<string, string> => limitedText(limit, cleanLine);

export const nameRule = (limit: number): z.ZodType<string, string> =>
  lineRule(limit).refine(Boolean, t('invalid.nameMissing'));

export const noteRule = limitedText(LIMITS.note, cleanText);

/** Empty is allowed: a form decides whether it needs the number. */
const numberRule = (isAllowed: (cleaned: string) => boolean): z.ZodType<string, string> =>
  z
    .string()
    .transform(cleanPhone)
    .refine((number) => !holdsTwoNumbers(number, deviceRegion()), t('invalid.twoPhones'))
    .refine((number) => !number || isAllowed(number), t('invalid.phone'));

export const phoneRule = numberRule(isValidPhone);

/** A call's number may be a keypad code too. */
export const dialedRule = numberRule(isDialable);

const EMAIL =
  /^(?!\.)(?!.*\.\.)[^\s@<>()[\]\\,;:"]+(?<!\.)@(?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u;

/** Takes the address out of a pasted "mailto:" link or "Ana <ana@example.com>". */
export const emailRule = limitedText(254, (text) =>
  cleanLine(text)
    .replace(/^[^<]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, ''),
).refine((email) => !email || (email.length <= 254 && EMAIL.test(email)), t('invalid.email'));

/** A stored photo by its name, or a newly picked one by its temporary URI. */
export const photoRule = z.union([z.object({ name: z.string() }), z.object({ uri: z.string() })]);

export type PhotoDraft = z.infer<typeof photoRule>;

/** The form's clean values, or its first problem as an error for the user. */
export const parseForm = <Output>(form: z.ZodType<Output>, input: unknown): Output => {
  const result = form.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
};
