import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/lib/features/notices/questions';
import { goBack } from '../Header';
import { useEditor, useSession } from './editorContext';

/** While changes are unsaved, leaving tries once more and then asks. Returns Back, which waits for saves under way. */
export function useLeavingGuard() {
  const { t } = useTranslation();
  const { session } = useEditor();
  const navigation = useNavigation();
  const isUnsaved = useSession((state) => state.saveFailure !== null);
  usePreventRemove(isUnsaved, async ({ data }) => {
    await session.save();
    const question = {
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      confirmLabel: t('editor.leave.confirm'),
      destructive: true,
    };
    if (session.store.getState().saveFailure === null || (await confirm(question))) navigation.dispatch(data.action);
  });
  return async () => {
    await session.save();
    // A second press may have been waiting too.
    if (navigation.isFocused()) goBack();
  };
}
