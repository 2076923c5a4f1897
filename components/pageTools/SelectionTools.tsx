import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ask, confirm } from '@/lib/features/notices/questions';
import { duplicatePages, extractPages, movePage, splitDocument } from '@/lib/features/pageTools/pageTools';
import { requirePro } from '@/lib/features/pro/limits';
import type { Page } from '@/lib/model/page';
import { Button } from '../Button';
import { ProBadge } from '../pro/ProBadge';
import { space } from '../theme';
import { announceDocument } from './announceDocument';

interface Props {
  documentId: string;
  pages: Page[];
  /** At least one. */
  selected: string[];
  onDone(): void;
}

export function SelectionTools({ documentId, pages, selected, onDone }: Props) {
  const { t } = useTranslation();
  const number = pages.findIndex(({ id }) => id === selected[0]) + 1;
  const single = selected.length === 1;

  async function split() {
    const question = { title: t('pageTools.splitTitle', { number }), message: t('pageTools.splitMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('pageTools.split') }))) return;
    announceDocument(await splitDocument(documentId, selected[0]));
    onDone();
  }

  async function move() {
    const field = { label: t('pageTools.position', { last: pages.length }), value: String(number) };
    const position = await ask({ title: t('common.page', { number }), field, confirmLabel: t('pageTools.move') });
    if (position !== null) await movePage(documentId, selected[0], Number(position) - 1).then(onDone);
  }

  const tools = [
    {
      name: 'extract',
      usable: true,
      run: () => extractPages(documentId, selected).then(announceDocument).then(onDone),
    },
    { name: 'duplicate', usable: true, run: () => duplicatePages(documentId, selected).then(onDone) },
    { name: 'split', usable: single && number > 1, run: split },
    { name: 'move', usable: single && pages.length > 1, run: move },
  ] as const;

  return (
    <View style={styles.tools}>
      {tools.map(({ name, usable, run }) => (
        <Button
          key={name}
          look="outlined"
          label={t(`pageTools.${name}`)}
          badge={<ProBadge compact />}
          disabled={!usable}
          // The Paywall comes before any question.
          onPress={() => (requirePro(), run())}
          style={styles.tool}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
});
