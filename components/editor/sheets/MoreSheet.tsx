import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { removeAllMarkup } from '@/lib/features/editor/commands';
import { useEditor, useEditorState, useSession } from '../editorContext';

export function MoreSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const isEmpty = useSession(({ markups }) => Object.values(markups).every((list) => list.length === 0));
  const hasStylus = useEditorState((state) => state.hasStylus);
  const fingerDraws = useEditorState((state) => state.fingerDraws);
  return (
    <Sheet title={t('editor.title')} onClose={onClose}>
      <Section>
        {hasStylus && (
          <Row
            role="switch"
            icon="gesture-tap"
            label={t('editor.fingerDraws')}
            detail={t('editor.fingerDrawsDetail')}
            checked={fingerDraws}
            onPress={() => editor.state.setState({ fingerDraws: !fingerDraws })}
          />
        )}
        <Row
          icon="restore"
          accent="red"
          label={t('editor.removeAll')}
          detail={t('editor.removeAllDetail')}
          disabled={isEmpty}
          onPress={() => removeAllMarkup(editor).then(onClose)}
        />
      </Section>
    </Sheet>
  );
}
