import { useTranslation } from 'react-i18next';
import { notify } from '@/lib/features/notices/notices';
import {
  systemSearchSetting,
  turnSystemSearchOff,
  turnSystemSearchOn,
  useSystemSearchStatus,
} from '@/lib/features/systemSearch/systemSearch';
import { messageOf } from '@/lib/i18n/messageOf';
import { searchFolder } from '@/lib/platform/searchFolder';
import { Row } from '../Row';
import { Section } from '../Section';

export function SystemSearchSection() {
  const { t } = useTranslation();
  const enabled = systemSearchSetting.useValue();
  const status = useSystemSearchStatus();

  async function toggle() {
    if (!enabled) await turnSystemSearchOn();
    else if (!(await turnSystemSearchOff())) notify({ kind: 'error', message: t('desktop.search.leftBehind') });
  }

  if (!searchFolder.available) return null;
  const detail = status.state === 'failed' ? messageOf(status.error) : t(`desktop.search.${status.state}`);
  return (
    <Section title={t('desktop.search.title')} note={t('desktop.search.note')}>
      <Row
        role="switch"
        checked={enabled}
        icon="folder-search-outline"
        accent="green"
        label={t('desktop.search.label')}
        detail={detail}
        onPress={toggle}
      />
    </Section>
  );
}
