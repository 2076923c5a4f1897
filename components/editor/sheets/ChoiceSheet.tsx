import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type { PlacedField } from '@/lib/features/editor/editorState';
import { setFieldValue, valueOf } from '@/lib/features/editor/fields/filling';
import { useEditor } from '../editorContext';

export function ChoiceSheet({ focus }: { focus: PlacedField }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const close = () => editor.state.setState({ isChoosing: false });
  const options = (focus.field.options ?? []).filter(({ label }) => label.trim() !== '');
  return (
    <Sheet title={focus.field.label} onClose={close}>
      <Section>
        {[...options, { value: '', label: t('editor.noChoice') }].map(({ value, label }, i) => (
          <Row
            key={i}
            role="radio"
            label={label}
            checked={value === valueOf(editor, focus)}
            onPress={() => setFieldValue(editor, focus, value).then(close)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
