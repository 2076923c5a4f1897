import { useTranslation } from 'react-i18next';
import { Swatches } from '@/components/markup/Swatches';
import type { Surface } from '@/components/pages/surface';
import { duplicate, recolour, removeSelected, selectNext } from '@/lib/features/editor/commands';
import { HIGHLIGHT_COLORS, INK_COLORS } from '@/lib/features/markup/drafts';
import { boxOf } from '@/lib/model/markup';
import type { Markup } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import { useEditor, useEditorState, useSession } from '../editorContext';
import { Option, OptionRow, Rule } from './controls';

export function SelectionOptions({ markup: { kind, color } }: { markup: Markup }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isPeeking = useEditorState((state) => state.isPeeking);
  return (
    <OptionRow label={t('editor.selected', { kind: t(`editor.kind.${kind}`) })}>
      {kind === 'redaction' ? (
        <Option
          named
          icon="eye-outline"
          label={t('editor.peek')}
          chosen={isPeeking}
          onPress={() => editor.state.setState({ isPeeking: !isPeeking })}
        />
      ) : (
        <Swatches
          colors={kind === 'highlight' ? HIGHLIGHT_COLORS : INK_COLORS}
          value={color}
          onChange={(next) => recolour(editor, next)}
        />
      )}
      <Rule />
      <Option icon="content-copy" label={t('editor.duplicate')} onPress={() => duplicate(editor)} />
      <Option danger icon="trash-can-outline" label={t('common.delete')} onPress={() => removeSelected(editor)} />
    </OptionRow>
  );
}

/** Reaches markup without pointing at it: by keyboard or screen reader, or where other markup lies on top. */
export function BrowseOptions({ page, surface }: { page: Page; surface: Surface | null }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isEmpty = useSession(({ markups }) => Object.values(markups).every((list) => list.length === 0));
  function next() {
    const markup = selectNext(editor, page);
    if (markup) surface?.reveal({ id: markup.pageId }, boxOf(markup));
  }
  return (
    <OptionRow>
      <Option named icon="selection-search" label={t('editor.selectNext')} disabled={isEmpty} onPress={next} />
    </OptionRow>
  );
}
