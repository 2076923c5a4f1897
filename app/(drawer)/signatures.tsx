import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProBadge } from '@/components/pro/ProBadge';
import { Screen } from '@/components/Screen';
import { SignatureDialog } from '@/components/signatures/SignatureDialog';
import { SignatureList } from '@/components/signatures/SignatureList';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { FREE_LIMITS } from '@/lib/features/pro/limits';
import { requireRoomFor, signaturesQuery } from '@/lib/features/signatures/signatures';
import { messageOf } from '@/lib/i18n/messageOf';

export default function SignaturesRoute() {
  const { t } = useTranslation();
  const { data: saved, error } = useLiveQuery(signaturesQuery());
  const [isDrawing, setIsDrawing] = useState(false);
  const count = saved?.filter(({ kind }) => kind === 'signature').length ?? 0;

  return (
    <Screen
      leading="menu"
      icon="signature-freehand"
      accent="pink"
      title={t('common.nav.signatures')}
      subtitle={t('signatures.subtitle')}
      footer={
        <Button
          icon="plus"
          label={t('common.add')}
          badge={count >= FREE_LIMITS.signatures && <ProBadge compact />}
          onPress={() => requireRoomFor('signature').then(() => setIsDrawing(true))}
          style={{ flex: 1 }}
        />
      }
    >
      {error && <Banner kind="error" message={messageOf(error)} />}
      {saved?.length === 0 && (
        <EmptyState
          icon="signature-freehand"
          accent="pink"
          title={t('signatures.empty')}
          detail={t('signatures.emptyDetail')}
        />
      )}
      {saved && <SignatureList saved={saved} />}
      {isDrawing && <SignatureDialog onClose={() => setIsDrawing(false)} />}
    </Screen>
  );
}
