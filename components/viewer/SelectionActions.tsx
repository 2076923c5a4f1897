import { useTranslation } from 'react-i18next';
import { highlightWords, redactWords } from '@/lib/features/markup/addMarkups';
import { mayEdit } from '@/lib/features/markup/signedPdf';
import { notify } from '@/lib/features/notices/notices';
import { copySelection, selectedWords, type Selection } from '@/lib/features/viewer/selection';
import { Button } from '../Button';
import { space } from '../theme';

const SHARE_OF_BAR = { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs };

export function SelectionActions({ selection, onDone }: { selection: Selection; onDone(): void }) {
  const { t } = useTranslation();

  async function copy() {
    await copySelection(selection);
    notify({ kind: 'success', message: t('viewer.copied') });
    onDone();
  }

  const mark = (add: typeof highlightWords) => async () => {
    if (!(await mayEdit(selection.page.documentId))) return;
    await add(selection.page, selectedWords(selection));
    onDone();
  };

  return (
    <>
      <Button look="outlined" icon="content-copy" label={t('viewer.copy')} onPress={copy} style={SHARE_OF_BAR} />
      <Button
        look="outlined"
        icon="marker"
        label={t('viewer.highlight')}
        onPress={mark(highlightWords)}
        style={SHARE_OF_BAR}
      />
      <Button
        look="outlined"
        icon="rectangle"
        label={t('viewer.redact')}
        onPress={mark(redactWords)}
        style={SHARE_OF_BAR}
      />
    </>
  );
}
