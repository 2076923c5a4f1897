import { Camera, CameraView } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitWithin, placedAt } from '@/lib/model/capture/fit';
import { Problem } from '@/lib/model/problem';
import { temporaryPhoto } from '../photoPicker/temporaryPhoto';
import { FrameSource, REPLACES_PREVIEW, type Frames } from './FrameSource';
import type { PreviewProps } from './types';

/**
 * Android asks the camera for frames of the view's own size in pixels, and settles for the nearest that it has, of any
 * shape. This is a 4:3 size that cameras do have. The view then lies hidden under the drawn preview.
 */
const FEEDING_SIZE = { width: 1440 / PixelRatio.get(), height: 1080 / PixelRatio.get() };

let hasAsked = false;

/** Asks once a launch: on Android the question itself leaves and re-enters the app, which opens the camera anew. */
async function mayUseCamera() {
  const permission = hasAsked ? Camera.getCameraPermissionsAsync() : Camera.requestCameraPermissionsAsync();
  hasAsked = true;
  return (await permission).granted;
}

function RunningCamera({ upright, flash, onReady, onFailure }: PreviewProps & { upright: boolean }) {
  const camera = useRef<CameraView>(null);
  const frames = useRef<Frames>(null);
  const [running, setRunning] = useState(false);
  const [plain, setPlain] = useState(false);
  const fallBack = useCallback(() => setPlain(true), []);

  useEffect(() => {
    if (!running) return;
    onReady({
      hasFlash: true,
      choices: [],
      async nextFrame() {
        await new Promise((resolve) => requestAnimationFrame(resolve));
        return frames.current?.read() ?? null;
      },
      async takePhoto() {
        const picture = await camera.current
          ?.takePictureAsync({ quality: 0.92, shutterSound: false })
          .catch(() => null);
        if (!picture) throw new Problem('capture.shotFailed');
        return temporaryPhoto('photo.jpg', picture);
      },
    });
  }, [running, onReady]);

  return (
    <>
      <CameraView
        ref={camera}
        ratio="4:3"
        enableTorch={flash}
        animateShutter={false}
        onCameraReady={() => setRunning(true)}
        onMountError={() => onFailure('busy')}
        style={REPLACES_PREVIEW && !plain ? FEEDING_SIZE : StyleSheet.absoluteFill}
      />
      {running && !plain && <FrameSource ref={frames} camera={camera} upright={upright} onNoFrames={fallBack} />}
    </>
  );
}

export function PhonePreview(props: PreviewProps) {
  const { stage, onFailure } = props;
  const [allowed, setAllowed] = useState(false);
  const { width, height } = useWindowDimensions();
  useEffect(
    () => void mayUseCamera().then((granted) => (granted ? setAllowed(true) : onFailure('denied'))),
    [onFailure],
  );
  if (!allowed) return null;

  // iOS crops the photo to the preview's shape, so the preview has the sensor's.
  const upright = height >= width;
  const place = fitWithin(stage, upright ? { width: 3, height: 4 } : { width: 4, height: 3 });
  return (
    <View style={[placedAt(place), { overflow: 'hidden' }]}>
      {/* expo-gl keeps the size that its view first had. */}
      <RunningCamera key={REPLACES_PREVIEW ? `${place.width}` : `${upright}`} {...props} upright={upright} />
    </View>
  );
}
