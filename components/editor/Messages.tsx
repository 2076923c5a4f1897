import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { redactScribbled } from '@/lib/features/editor/commands';
import { messageOf } from '@/lib/i18n/messageOf';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { radius, space } from '../theme';
import { usePalette } from '../usePalette';
import { useEditor, useEditorState, useSession } from './editorContext';

/** What to do with the tool just chosen. It goes with the first touch. */
function Hint() {
  const { t } = useTranslation();
  const palette = usePalette();
  const tool = useEditorState((state) => (state.showsHint && !state.focus ? state.tool : null));
  return (
    tool && (
      <View style={[styles.hint, { backgroundColor: palette.text }]}>
        <Text variant="label" tone="page" centred aria-live="polite">
          {t(`editor.hint.${tool}`)}
        </Text>
      </View>
    )
  );
}

/** These float above the pages, so nothing shifts under a stroke when one appears. */
export function Messages() {
  const { t } = useTranslation();
  const editor = useEditor();
  const card = [styles.card, { backgroundColor: usePalette().page }];
  const failure = useSession((state) => state.saveFailure);
  const isScribbled = useEditorState((state) => state.scribbled !== null);
  return (
    <View style={styles.place}>
      {failure !== null && (
        <View style={card}>
          <Banner kind="error" message={t('editor.unsaved', { cause: messageOf(failure) })}>
            <Button look="plain" label={t('common.retry')} onPress={editor.session.save} />
          </Banner>
        </View>
      )}
      {isScribbled && (
        <View style={card}>
          <Banner kind="warning" message={t('editor.scribbled')}>
            <Button look="plain" label={t('editor.redactScribbled')} onPress={() => redactScribbled(editor)} />
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              onPress={() => editor.state.setState({ scribbled: null })}
            />
          </Banner>
        </View>
      )}
      <Hint />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: space.md,
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 520, borderRadius: radius.md, boxShadow: '0 2px 12px #00000026' },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.full, pointerEvents: 'none' },
});
