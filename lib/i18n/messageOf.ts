import type { ParseKeys } from 'i18next';
import { Problem } from '@/lib/model/problem';
import { i18n } from '.';

/** What to tell the user about a failure. */
export function messageOf(error: unknown): string {
  if (error instanceof Problem) {
    return i18n.t(error.code.replace('.', '.problems.') as ParseKeys, error.details);
  }
  if (error instanceof Error && error.cause) return messageOf(error.cause);
  const cause = error instanceof Error ? error.message : String(error);
  return i18n.t('common.problems.unexpected', { cause: cause.split('\n')[0].slice(0, 200) });
}
