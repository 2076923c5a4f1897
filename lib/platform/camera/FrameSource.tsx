import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import type { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import type { Turn } from '@/lib/model/geometry';
import { cameraPainter } from './cameraTexture';
import type { CameraFrame } from './types';

/** Each frame crosses the engine's bridge as text, so it is smaller than on the web. */
const FRAME = { long: 256, short: 192 };
const FIRST_FRAME_MS = 4000;
const FIRST_FRAME_CHECK_MS = 200;

/** On Android the camera's texture takes the place of its preview, which then has to be drawn here. */
export const REPLACES_PREVIEW = Platform.OS === 'android';

export interface Frames {
  read(): CameraFrame | null;
}

interface Props {
  ref: Ref<Frames>;
  /** It must be running already. */
  camera: RefObject<CameraView | null>;
  upright: boolean;
  /** Must keep its identity between renders. */
  onNoFrames(): void;
}

/** Takes the frames of a running expo-camera through expo-gl, since expo-camera hands out none itself. */
export function FrameSource({ ref, camera, upright, onNoFrames }: Props) {
  const view = useRef<GLView>(null);
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const frames = useRef<Frames>(null);
  // Only its `interfaceOrientation` is used: nothing else at hand tells the two landscapes apart.
  const { sensor } = useAnimatedSensor(SensorType.ACCELEROMETER, { interval: 200 });
  useImperativeHandle(ref, () => ({ read: () => frames.current?.read() ?? null }), []);

  useEffect(() => {
    const giveUp = setTimeout(onNoFrames, FIRST_FRAME_MS);
    if (!gl) return () => clearTimeout(giveUp);
    const host = view.current!;
    const size = upright ? { width: FRAME.short, height: FRAME.long } : { width: FRAME.long, height: FRAME.short };
    const turn = () => (sensor.get().interfaceOrientation / 90) as Turn;
    let wanted = true;
    let check: ReturnType<typeof setInterval> | undefined;

    function start(texture: WebGLTexture) {
      if (!wanted) return;
      const painter = cameraPainter(gl!, texture, FRAME.long);
      frames.current = { read: () => painter.read(size, turn()) };
      check = setInterval(() => {
        if (!frames.current?.read()) return;
        clearTimeout(giveUp);
        clearInterval(check);
      }, FIRST_FRAME_CHECK_MS);
      function show() {
        if (!wanted) return;
        painter.show(turn());
        requestAnimationFrame(show);
      }
      if (REPLACES_PREVIEW) show();
    }

    const created = host.createCameraTextureAsync(camera.current);
    created.then(start).catch(() => wanted && onNoFrames());
    return () => {
      wanted = false;
      frames.current = null;
      clearTimeout(giveUp);
      clearInterval(check);
      created.then((texture) => host.destroyObjectAsync(texture as { id: number })).catch(() => {});
    };
  }, [gl, camera, upright, sensor, onNoFrames]);

  return (
    <GLView
      ref={view}
      msaaSamples={0}
      onContextCreate={setGl}
      style={REPLACES_PREVIEW ? StyleSheet.absoluteFill : styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
