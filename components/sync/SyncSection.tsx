import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/lib/features/notices/questions';
import { requirePro, useIsPro } from '@/lib/features/pro/limits';
import { restorePurchases } from '@/lib/features/pro/purchases';
import {
  resumeSync,
  syncSetting,
  turnSyncOff,
  turnSyncOn,
  useSyncStatus,
  type SyncStatus,
} from '@/lib/features/sync/sync';
import { messageOf } from '@/lib/i18n/messageOf';
import { syncPlace } from '@/lib/platform/syncPlace';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Section } from '../Section';

function describe(status: SyncStatus, t: TFunction) {
  if (status.state === 'failed') return t('sync.failed', { cause: messageOf(status.error) });
  if (status.state === 'waiting') return t('sync.waiting', { count: status.count });
  return t(`sync.status.${status.state}`);
}

export function SyncSection() {
  const { t } = useTranslation();
  const enabled = syncSetting.useValue();
  const status = useSyncStatus();
  const pro = useIsPro();
  const { kind } = syncPlace;

  async function toggle() {
    if (enabled) return turnSyncOff();
    requirePro();
    if (await confirm({ title: t('sync.turnOn'), message: t('sync.unredacted'), confirmLabel: t('sync.turnOn') }))
      await turnSyncOn();
  }

  if (kind === 'none') {
    return (
      <Section title={t('sync.title')}>
        <Row icon="cloud-off-outline" label={t('sync.iCloud')} detail={t('sync.unavailable')} />
      </Section>
    );
  }
  return (
    <Section title={t('sync.title')} note={kind === 'picked' ? t('sync.pickedNote') : undefined}>
      <Row
        role="switch"
        checked={enabled}
        icon="cloud-sync-outline"
        label={t(`sync.${kind}`)}
        detail={describe(status, t)}
        trailing={<ProBadge />}
        onPress={toggle}
      />
      {enabled && pro && <Row icon="sync" accent="green" label={t('sync.now')} onPress={resumeSync} />}
      {kind === 'picked' && !pro && (
        <Row
          icon="folder-key-outline"
          accent="amber"
          label={t('sync.findPro')}
          onPress={async () => (await syncPlace.choose()) && restorePurchases()}
        />
      )}
    </Section>
  );
}
