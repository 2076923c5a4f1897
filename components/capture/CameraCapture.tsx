import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { allArrived, useArrivals } from '@/lib/features/capture/arrivals';
import { autoShutterSetting } from '@/lib/features/capture/cameraSettings';
import { readDraft } from '@/lib/features/capture/draft';
import { requireMode, scanPickedPhotos } from '@/lib/features/capture/scanPhotos';
import { startShooting } from '@/lib/features/capture/shooting';
import type { Destination } from '@/lib/model/photoRequest';
import { attempt } from '@/lib/features/notices/notices';
import { isPro } from '@/lib/features/pro/limits';
import type { Size } from '@/lib/model/geometry';
import { CAPTURE_MODES, isPhotoPage, type CaptureMode, type Page } from '@/lib/model/page';
import { cameraHost } from '@/lib/platform/camera';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { ProBadge } from '../pro/ProBadge';
import { Screen } from '../Screen';
import { fixed } from '../theme';
import { CameraSwitches } from './CameraSwitches';
import { CameraTrouble } from './CameraTrouble';
import { ShutterRow } from './ShutterRow';
import { StageLayout } from './StageLayout';
import { useCameraState } from './useCameraState';
import { Viewfinder } from './Viewfinder';

const firstMode = (page?: Page): CaptureMode => (page && isPhotoPage(page) && isPro() ? page.source.mode : 'document');

/** `pages` are those that the destination has now. */
export function CameraCapture({ destination, pages }: { destination: Destination; pages: Page[] }) {
  const { t } = useTranslation();
  const { camera, failure, preview, retry } = useCameraState();
  const waiting = useArrivals((arrivals) => arrivals.waiting);
  const auto = autoShutterSetting.useValue();
  const [flash, setFlash] = useState(false);
  const [{ shooting, firstNew }] = useState(() => ({
    shooting: startShooting(destination, pages),
    firstNew: destination.replacing ? pages.findIndex(({ id }) => id === destination.replacing) : pages.length,
  }));
  const [mode, setMode] = useState(() => firstMode(pages[firstNew] ?? pages.at(-1)));
  const blink = useSharedValue(0);
  /** A retake is under way, or the user is leaving or picking photos: no more shots. */
  const holding = useRef(false);

  async function hold(work: () => Promise<unknown>) {
    holding.current = true;
    await work().finally(() => (holding.current = false));
  }

  async function review(documentId?: string | null) {
    if (documentId) router.dismissTo(`/review?document=${documentId}&at=${firstNew}`);
  }

  const finish = () =>
    hold(async () => {
      if (pages.length <= firstNew) await allArrived();
      await review(destination.documentId ?? (await readDraft())?.id);
    });

  const importPhotos = () => hold(async () => review(await scanPickedPhotos({ ...destination, mode })));

  async function shoot() {
    const shot = camera && !holding.current && (await shooting.shoot(camera, mode));
    if (!shot) return;
    blink.set(withSequence(withTiming(0.7, { duration: 40 }), withTiming(0, { duration: 220 })));
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    if (destination.replacing) await hold(async () => review((await shot.arrival).documentId));
    else await shot.arrival;
  }

  const stage = (size: Size) => (
    <>
      {preview && <cameraHost.Preview {...preview} stage={size} flash={flash} />}
      {camera && (
        <Viewfinder
          stage={size}
          camera={camera}
          shooting={shooting}
          auto={auto}
          onRipe={() => auto && attempt(shoot)}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.blink, { opacity: blink }]} />
    </>
  );

  const count = destination.replacing ? 0 : pages.length + waiting;
  const modes = (
    <Choices
      label={t('capture.mode')}
      value={mode}
      choices={CAPTURE_MODES.map((value) => ({
        value,
        label: t(`capture.modes.${value}`),
        badge: value !== 'document' && <ProBadge compact />,
      }))}
      onChange={(next) => {
        requireMode(next);
        setMode(next);
      }}
    />
  );
  return (
    <Screen
      fill
      icon="line-scan"
      title={t(destination.replacing ? 'capture.review.retake' : 'capture.title')}
      subtitle={
        destination.replacing
          ? t('common.page', { number: firstNew + 1 })
          : count > 0
            ? t('common.pages', { count })
            : undefined
      }
      actions={!failure && <CameraSwitches camera={camera} flash={flash} onFlash={setFlash} />}
      footer={failure && <View style={{ flex: 1 }}>{modes}</View>}
    >
      {failure ? (
        <CameraTrouble failure={failure} onRetry={retry}>
          <Button
            look="outlined"
            icon="image-multiple-outline"
            label={t('capture.importPhotos')}
            onPress={importPhotos}
          />
          {count > 0 && <Button look="plain" label={t('capture.tray', { count })} onPress={finish} />}
        </CameraTrouble>
      ) : (
        <StageLayout stage={stage} stageColor={fixed.black}>
          {modes}
          <ShutterRow
            count={count}
            lastPage={pages.at(-1)}
            onShoot={camera ? shoot : undefined}
            onImport={importPhotos}
            onDone={finish}
          />
        </StageLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ blink: { backgroundColor: fixed.paper, pointerEvents: 'none' } });
