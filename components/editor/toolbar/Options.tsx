import { useTranslation } from 'react-i18next';
import type { Surface } from '@/components/pages/surface';
import type { Page } from '@/lib/model/page';
import { useEditorState, useSelection } from '../editorContext';
import type { SheetName } from '../sheets/EditorSheets';
import { Option, OptionRow } from './controls';
import { FieldOptions, MarkOptions } from './FormOptions';
import { BrowseOptions, SelectionOptions } from './SelectionOptions';
import { SignatureOptions } from './SignatureOptions';
import { StrokeOptions, TextOptions } from './StyleOptions';

interface Props {
  page: Page;
  surface: Surface | null;
  onOpen(sheet: SheetName): void;
}

/** One row that always acts on what is at hand: the focused field, the text being typed, the selection, or the tool. */
export function Options({ page, surface, onOpen }: Props) {
  const { t } = useTranslation();
  const tool = useEditorState((state) => state.tool);
  const focus = useEditorState((state) => state.focus);
  const isTyping = useEditorState((state) => state.typing !== null);
  const selected = useSelection();

  if (focus) return <FieldOptions focus={focus} />;
  if (selected) return <SelectionOptions markup={selected} />;
  if (isTyping || tool === 'text') return <TextOptions />;
  if (tool === 'pen' || tool === 'highlighter') return <StrokeOptions tool={tool} onWidth={() => onOpen('width')} />;
  if (tool === 'fill') return <MarkOptions page={page} />;
  if (tool === 'signature') return <SignatureOptions page={page} surface={surface} />;
  if (tool === 'select') return <BrowseOptions page={page} surface={surface} />;
  return (
    <OptionRow>
      <Option named icon="text-search" label={t('editor.find')} onPress={() => onOpen('find')} />
    </OptionRow>
  );
}
