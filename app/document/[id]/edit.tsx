import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EditorContext, useSession } from '@/components/editor/editorContext';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { useOpenEditor } from '@/components/editor/useOpenEditor';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TOOLS } from '@/lib/features/editor/editorState';
import { messageOf } from '@/lib/i18n/messageOf';

function Unavailable({ reason }: { reason?: string }) {
  const { t } = useTranslation();
  return (
    <Screen fill title={t('editor.title')}>
      {!!reason && <EmptyState icon="file-question-outline" title={reason} />}
    </Screen>
  );
}

function Opened({ pageId }: { pageId?: string }) {
  const { t } = useTranslation();
  const hasPages = useSession((state) => state.pages.length > 0);
  return hasPages ? <EditorScreen initialPageId={pageId} /> : <Unavailable reason={t('editor.gone')} />;
}

export default function EditRoute() {
  const { id, page, tool } = useLocalSearchParams<{ id: string; page?: string; tool?: string }>();
  const { editor, failure } = useOpenEditor(
    id,
    TOOLS.find((name) => name === tool),
  );
  return (
    <>
      {/* A stroke that starts at the screen's edge must not swipe the editor away. */}
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade', animationDuration: 120 }} />
      {editor ? (
        <EditorContext value={editor}>
          <Opened pageId={page} />
        </EditorContext>
      ) : (
        <Unavailable reason={failure ? messageOf(failure) : undefined} />
      )}
    </>
  );
}
