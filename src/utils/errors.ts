import { t } from '@/translations/i18n';

/** A failure whose message is written for the user. */
export class UserError extends Error {}

/** A refused permission, which only the system's settings can grant again. */
export class PermissionError extends UserError {}

const STORAGE_FULL = /disk is full|quota|no space|enough space|ENOSPC/i;
const DAMAGED = /disk image is malformed|not a database|malformed database schema/i;

/** Why something failed, in words for the user. */
export const describeError = (error: unknown): string => {
  if (error instanceof UserError) return error.message;
  if (STORAGE_FULL.test(String(error))) return t('errors.storageFull');
  if (DAMAGED.test(String(error))) return t('errors.damagedDatabase');
  return t('errors.unexpected', { cause: error instanceof Error ? error.message : String(error) });
};
