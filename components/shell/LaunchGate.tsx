import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { warmEngine } from '@/lib/features/engine/callEngine';
import { launch, useLaunch } from '@/lib/features/launch';
import { messageOf } from '@/lib/i18n/messageOf';
import { EmptyState } from '../EmptyState';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };
/** The library is on screen by then, so starting the engine does not delay it. */
const QUIET_AFTER_MS = 600;

/** Shows the app once the library is open, or says why it is not. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const status = useLaunch();
  useEffect(() => void launch(), []);
  useEffect(() => {
    if (status.state !== 'ready') return;
    const timer = setTimeout(() => warmEngine(2), QUIET_AFTER_MS);
    return () => clearTimeout(timer);
  }, [status.state]);

  if (status.state === 'opening' || !(fontsLoaded || fontError)) return null;
  if (status.state === 'openElsewhere') {
    return <EmptyState icon="tab" title={t('common.openElsewhere')} detail={t('common.openElsewhereDetail')} />;
  }
  if (status.state === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        accent="red"
        title={t('common.cannotOpen')}
        detail={messageOf(status.error)}
      />
    );
  }
  return children;
}
