import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageView } from '@/components/pages/columnLayout';
import { PagePicture } from '@/components/pages/PagePicture';
import { reportFailure } from '@/lib/features/notices/notices';
import { useEditor } from '../editorContext';
import { FieldBoxes } from './FieldBoxes';
import { LiveMarkup } from './LiveMarkup';
import { SelectionFrame } from './SelectionFrame';

export function EditedPage({ view }: { view: PageView }) {
  const editor = useEditor();
  const { page } = view;
  useEffect(() => {
    editor.showPage(page).catch(reportFailure);
    return () => editor.hidePage(page);
  }, [editor, page]);

  return (
    <>
      <View testID="edited-page" style={[StyleSheet.absoluteFill, { overflow: 'hidden', isolation: 'isolate' }]}>
        <PagePicture view={view} />
        <LiveMarkup view={view} />
        <FieldBoxes view={view} />
      </View>
      <SelectionFrame view={view} />
    </>
  );
}
