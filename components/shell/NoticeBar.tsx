import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { notify, useNotice } from '@/lib/features/notices/notices';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { radius, space } from '../theme';
import { usePalette } from '../usePalette';

const SHOWN_MS = 6000;
/** Clear of a screen's bottom bar. */
const RAISED = 128;

export function NoticeBar() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { notice } = useNotice();

  useEffect(() => {
    if (!notice || notice.kind === 'error') return;
    const timer = setTimeout(() => notify(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { kind, message, action } = notice;
  function act() {
    notify(null);
    return action?.run();
  }
  return (
    <View style={[styles.place, { bottom: bottom + RAISED }]}>
      <View style={[styles.card, { backgroundColor: palette.page }]}>
        <Banner kind={kind} message={message}>
          {action && <Button look="plain" label={action.label} onPress={act} />}
          <IconButton icon="close" label={t('common.dismiss')} onPress={() => notify(null)} />
        </Banner>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 520, borderRadius: radius.md, boxShadow: '0 2px 12px #00000026' },
});
