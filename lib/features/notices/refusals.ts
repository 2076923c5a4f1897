import { i18n } from '@/lib/i18n';
import { messageOf } from '@/lib/i18n/messageOf';
import { Problem } from '@/lib/model/problem';
import { notify } from './notices';

const MOST_NAMES_SHOWN = 3;

/** Names the files that were not added, grouped by cause. */
export function reportRefusals(files: { name: string }[], outcomes: PromiseSettledResult<unknown>[]) {
  const namesByCause = new Map<string, string[]>();
  outcomes.forEach((outcome, i) => {
    if (outcome.status === 'fulfilled') return;
    if (outcome.reason instanceof Problem && outcome.reason.code === 'common.cancelled') return;
    const cause = messageOf(outcome.reason);
    namesByCause.set(cause, [...(namesByCause.get(cause) ?? []), files[i].name]);
  });
  const lines = [...namesByCause].map(([cause, all]) => {
    const names = all.slice(0, MOST_NAMES_SHOWN).join(', ') + (all.length > MOST_NAMES_SHOWN ? ', …' : '');
    return i18n.t('common.refused', { count: all.length, names, cause });
  });
  if (lines.length > 0) notify({ kind: 'error', message: lines.join('\n') });
}
