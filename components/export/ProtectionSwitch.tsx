import { useTranslation } from 'react-i18next';
import { setProtection } from '@/lib/features/export/password';
import type { Document } from '@/lib/model/document';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Section } from '../Section';

export function ProtectionSwitch({ document: { id, passwordProtected }, note }: { document: Document; note?: string }) {
  const { t } = useTranslation();
  return (
    <Section note={note}>
      <Row
        role="switch"
        icon="lock-outline"
        accent="amber"
        label={t('export.password.protect')}
        checked={passwordProtected}
        trailing={!passwordProtected && <ProBadge />}
        onPress={() => setProtection(id, !passwordProtected)}
      />
    </Section>
  );
}
