import { StyleSheet, View } from 'react-native';
import type { PageView } from '@/components/pages/columnLayout';
import { placeOnPage } from '@/components/pages/placeOnPage';
import { accents, tint } from '@/components/theme';
import { isDrawingTool } from '@/lib/features/editor/editorState';
import { useEditorState } from '../editorContext';
import { ON_PAPER } from './SelectionFrame';

/** Shows where a form can be filled, while a tool that fills it is in hand. */
export function FieldBoxes({ view: { page, scale } }: { view: PageView }) {
  const fields = useEditorState((state) => (isDrawingTool(state.tool) ? undefined : state.fields[page.id]));
  const focused = useEditorState((state) => state.focus?.field);
  return fields?.map((field) => (
    <View
      key={field.widgetId}
      testID={`field-${field.name}`}
      style={[styles.field, field === focused && styles.focused, placeOnPage(field.rect, scale)]}
    />
  ));
}

const styles = StyleSheet.create({
  field: { backgroundColor: tint(accents.blue, 0.14), borderRadius: 2, pointerEvents: 'none' },
  focused: { backgroundColor: 'transparent', outlineWidth: 2, outlineStyle: 'solid', outlineColor: ON_PAPER },
});
