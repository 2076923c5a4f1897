import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { restoreDocument } from '@/lib/features/library/documents';
import { notify } from '@/lib/features/notices/notices';
import { confirm } from '@/lib/features/notices/questions';
import { DAYS_KEPT, daysLeft, deletedQuery, deleteNow, type DeletedDocument } from '@/lib/features/trash/trash';
import { i18n } from '@/lib/i18n';
import { messageOf } from '@/lib/i18n/messageOf';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Cover } from '../library/DocumentRow';
import { Row } from '../Row';
import { column, Screen } from '../Screen';
import { Section } from '../Section';
import { space } from '../theme';

async function confirmAndDelete(documents: DeletedDocument[], title: string, confirmLabel: string) {
  if (await confirm({ title, confirmLabel, message: i18n.t('trash.noUndo'), destructive: true })) {
    await deleteNow(documents.map(({ id }) => id));
  }
}

function DeletedCard({ document }: { document: DeletedDocument }) {
  const { t } = useTranslation();
  const { id, title } = document;
  const days = daysLeft(document);

  async function restore() {
    await restoreDocument(id);
    notify({ kind: 'success', message: t('trash.restored', { title }) });
  }

  return (
    <View role="group" aria-label={title}>
      <Section>
        <Row
          leading={<Cover documentId={id} />}
          label={title}
          detail={days > 0 ? t('trash.daysLeft', { count: days }) : t('trash.due')}
        />
        <View style={styles.actions}>
          <Button look="plain" label={t('trash.restore')} onPress={restore} style={{ flexGrow: 1 }} />
          <Button
            look="danger"
            label={t('trash.deleteNow')}
            onPress={() => confirmAndDelete([document], t('trash.confirmOne', { title }), t('trash.deleteNow'))}
            style={{ flexGrow: 1, borderWidth: 0 }}
          />
        </View>
      </Section>
    </View>
  );
}

export function RecentlyDeleted() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { data: deleted, error } = useLiveQuery(deletedQuery());
  const count = deleted?.length ?? 0;
  const emptyAll = () => confirmAndDelete(deleted ?? [], t('trash.confirmAll', { count }), t('trash.emptyAll'));
  return (
    <Screen
      fill
      leading="menu"
      icon="trash-can-outline"
      accent="red"
      title={t('common.nav.recentlyDeleted')}
      subtitle={t('trash.kept', { days: DAYS_KEPT })}
      footer={count > 0 && <Button look="danger" label={t('trash.emptyAll')} onPress={emptyAll} style={{ flex: 1 }} />}
    >
      <FlatList
        data={deleted}
        windowSize={5}
        contentContainerStyle={[column, styles.list, count === 0 && { paddingBottom: bottom }]}
        renderItem={({ item }) => <DeletedCard document={item} />}
        ListHeaderComponent={error && <Banner kind="error" message={messageOf(error)} />}
        ListEmptyComponent={
          deleted && (
            <EmptyState
              icon="trash-can-outline"
              accent="red"
              title={t('trash.empty')}
              detail={t('trash.emptyDetail', { days: DAYS_KEPT })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
