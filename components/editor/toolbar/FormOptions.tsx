import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { MARKS, type PlacedField } from '@/lib/features/editor/editorState';
import { activateField, isToggle, stepField, valueOf } from '@/lib/features/editor/fields/filling';
import type { Page } from '@/lib/model/page';
import { useEditor, useEditorState, useSession } from '../editorContext';
import { Option, OptionRow, Rule } from './controls';

const MARK_ICONS: Record<(typeof MARKS)[number], IconName> = {
  text: 'format-letter-case',
  tick: 'check',
  cross: 'close',
  date: 'calendar-today',
};

export function MarkOptions({ page }: { page: Page }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const current = useEditorState((state) => state.mark);
  const hasFields = useEditorState((state) => Object.keys(state.fields).length > 0);
  return (
    <OptionRow>
      <View
        role="radiogroup"
        aria-label={t('editor.tool.fill')}
        style={{ flexDirection: 'row', flexShrink: 1, gap: hasFields ? 0 : space.sm }}
      >
        {MARKS.map((mark) => (
          <Option
            key={mark}
            role="radio"
            icon={MARK_ICONS[mark]}
            label={t(`editor.mark.${mark}`)}
            named={mark === current && !hasFields}
            chosen={mark === current}
            onPress={() => editor.state.setState({ mark })}
          />
        ))}
      </View>
      {hasFields && <Rule />}
      {hasFields && (
        <Option named icon="arrow-right" label={t('editor.nextField')} onPress={() => stepField(editor, 1, page)} />
      )}
    </OptionRow>
  );
}

export function FieldOptions({ focus }: { focus: PlacedField }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { field } = focus;
  const isOn = useSession(() => valueOf(editor, focus) !== '');
  const ticked = isOn ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <OptionRow>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {field.kind === 'text' ? (
          <Text
            variant="label"
            tone="quiet"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={{ flex: 1, paddingHorizontal: space.md }}
          >
            {field.label}
          </Text>
        ) : (
          <Option
            named
            label={field.label}
            icon={isToggle(field) ? ticked : field.kind === 'choice' ? 'menu-down' : 'signature-freehand'}
            chosen={isToggle(field) ? isOn : undefined}
            onPress={() => activateField(editor, focus)}
          />
        )}
      </View>
      <Option icon="arrow-left" label={t('editor.previousField')} onPress={() => stepField(editor, -1)} />
      <Option named icon="arrow-right" label={t('editor.next')} onPress={() => stepField(editor, 1)} />
    </OptionRow>
  );
}
