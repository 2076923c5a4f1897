import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { documentQuery } from '@/lib/features/library/documents';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ProtectionSwitch } from './ProtectionSwitch';

export function PasswordSheet({ documentId, onClose }: { documentId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { data: document } = useQuery(documentQuery(documentId));
  if (!document) return null;
  return (
    <Sheet title={t('export.password.title')} onClose={onClose}>
      <ProtectionSwitch document={document} note={t('export.password.explanation')} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
