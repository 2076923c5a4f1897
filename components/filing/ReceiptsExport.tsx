import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { shareFiles } from '@/lib/features/export/deliver';
import { exportReceipts, receiptsQuery } from '@/lib/features/receipts/receiptsCsv';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { column, Screen } from '../Screen';

const UNREAD = '–';

/** The rows that the CSV will hold, to check and choose. `only` is ticked at first, or else every receipt. */
export function ReceiptsExport({ only }: { only?: string }) {
  const { t } = useTranslation();
  const { data: rows } = useLiveQuery(receiptsQuery);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const chosen = new Set(
    rows
      ?.filter(
        ({ id, category, passwordProtected }) =>
          !passwordProtected && (ticks[id] ?? (only ? id === only : category === 'receipt')),
      )
      .map(({ id }) => id),
  );
  const share = async () => shareFiles([await exportReceipts([...chosen])]);

  return (
    <Screen
      fill
      icon="file-delimited-outline"
      accent="green"
      title={t('filing.csv.title')}
      subtitle={t('common.documents', { count: chosen.size })}
      footer={
        <Button
          label={t('filing.csv.export')}
          badge={<ProBadge />}
          disabled={chosen.size === 0}
          onPress={share}
          style={{ flex: 1 }}
        />
      }
    >
      <FlatList
        data={rows}
        extraData={ticks}
        windowSize={5}
        contentContainerStyle={[column, { flexGrow: 1 }]}
        ListEmptyComponent={
          rows && <EmptyState icon="receipt-text-outline" accent="green" title={t('filing.csv.none')} />
        }
        renderItem={({ item: { id, title, vendor, date, total, currency, tax, needsReview, passwordProtected } }) => {
          const facts = [
            date ?? UNREAD,
            tax && `${t('filing.fields.tax')} ${tax}`,
            needsReview && t('filing.csv.doubtful'),
          ];
          return (
            <Row
              role="checkbox"
              checked={chosen.has(id)}
              disabled={passwordProtected}
              icon={needsReview ? 'alert-outline' : 'receipt-text-outline'}
              accent={needsReview ? 'amber' : 'green'}
              label={vendor ?? title}
              detail={passwordProtected ? t('export.password.unavailable') : facts.filter(Boolean).join(' · ')}
              value={`${total ?? UNREAD} ${currency ?? ''}`}
              onPress={() => setTicks({ ...ticks, [id]: !chosen.has(id) })}
            />
          );
        }}
      />
    </Screen>
  );
}
