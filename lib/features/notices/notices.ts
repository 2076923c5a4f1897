import { create } from 'zustand';
import { messageOf } from '@/lib/i18n/messageOf';
import { Problem } from '@/lib/model/problem';

export interface Notice {
  kind: 'info' | 'success' | 'warning' | 'error';
  message: string;
  action?: { label: string; run(): unknown };
}

/** The passing message at the edge of the screen. An error stays until it is closed or replaced. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const notify = (notice: Notice | null) => useNotice.setState({ notice });

/** The user did the one, and sees the Paywall for the other. */
const NEEDS_NO_WORDS = ['common.cancelled', 'pro.required'];

export function reportFailure(error: unknown) {
  if (error instanceof Problem && NEEDS_NO_WORDS.includes(error.code)) return;
  if (!(error instanceof Problem)) console.error(error);
  notify({ kind: 'error', message: messageOf(error) });
}

/** Runs something that the user asked for, and tells them if it fails. */
export async function attempt<T>(work: () => T | Promise<T>) {
  try {
    return await work();
  } catch (error) {
    reportFailure(error);
  }
}
