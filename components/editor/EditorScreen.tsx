import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { travel } from '@/lib/features/editor/commands';
import { rest } from '@/lib/features/editor/editorState';
import { centreOf } from '@/lib/model/geometry';
import { boxOf } from '@/lib/model/markup';
import type { Page } from '@/lib/model/page';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import type { Surface } from '../pages/surface';
import { Screen } from '../Screen';
import { Canvas } from './Canvas';
import { useEditor, useEditorState, useSession } from './editorContext';
import { EditorSheets, type SheetName } from './sheets/EditorSheets';
import { Options } from './toolbar/Options';
import { Dock, TopBar } from './toolbar/Toolbar';
import { useEditorKeys } from './useEditorKeys';
import { useLeavingGuard } from './useLeavingGuard';

/** From this width the tools and their options share one bar, above the pages. */
const WIDE = 760;

function History({ onTravel }: { onTravel(direction: 'undo' | 'redo'): void }) {
  const { t } = useTranslation();
  const canUndo = useSession((state) => state.canUndo);
  const canRedo = useSession((state) => state.canRedo);
  return (
    <>
      <IconButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={() => onTravel('undo')} />
      <IconButton icon="redo" label={t('editor.redo')} disabled={!canRedo} onPress={() => onTravel('redo')} />
    </>
  );
}

export function EditorScreen({ initialPageId }: { initialPageId?: string }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const pages = useSession((state) => state.pages);
  const isTyping = useEditorState((state) => state.typing !== null);
  const isWide = useWindowDimensions().width >= WIDE;
  const [surface, setSurface] = useState<Surface | null>(null);
  const [pageId, setPageId] = useState(initialPageId);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const onPageChange = useCallback(({ id }: Page) => setPageId(id), []);

  function travelInView(direction: 'undo' | 'redo') {
    const changed = travel(editor, direction);
    if (changed) surface?.reveal({ id: changed.pageId }, { ...centreOf(boxOf(changed)), width: 0, height: 0 });
  }

  useEditorKeys(surface, travelInView);
  const leave = useLeavingGuard();

  const options = <Options page={page} surface={surface} onOpen={setSheet} />;
  const actions = isTyping ? (
    <Button label={t('common.done')} onPress={() => rest(editor)} />
  ) : (
    <>
      <History onTravel={travelInView} />
      <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setSheet('more')} />
    </>
  );
  return (
    <Screen
      fill
      title={t('editor.title')}
      subtitle={t('common.pageOf', { number: pages.indexOf(page) + 1, total: pages.length })}
      actions={actions}
      onBack={leave}
    >
      {isWide && <TopBar>{options}</TopBar>}
      <View style={{ flex: 1 }}>
        <Canvas
          surface={surface}
          onSurface={setSurface}
          initialPageId={initialPageId}
          onPageChange={onPageChange}
          hasDock={!isWide}
        />
      </View>
      {!isWide && <Dock>{options}</Dock>}
      <EditorSheets open={sheet} onClose={() => setSheet(null)} />
    </Screen>
  );
}
