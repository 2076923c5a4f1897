import type { Size } from '@/lib/model/geometry';
import type { CameraFailure, LiveCamera } from './types';

const FRAME_LONG_SIDE = 320;
/** More than any webcam has, so that each gives all it can. */
const FULL_RESOLUTION = { width: { ideal: 4096 }, height: { ideal: 3072 } };

const listCameras = async () =>
  (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');

export async function openStream(cameraId: string | null) {
  const isThere = cameraId !== null && (await listCameras()).some(({ deviceId }) => deviceId === cameraId);
  const which = isThere ? { deviceId: { exact: cameraId } } : { facingMode: 'environment' };
  return navigator.mediaDevices.getUserMedia({ video: { ...FULL_RESOLUTION, ...which } });
}

export function failureOf({ name }: DOMException): CameraFailure {
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied';
  return name === 'NotReadableError' || name === 'AbortError' ? 'busy' : 'missing';
}

function draw(video: HTMLVideoElement, { width, height }: Size, canvas = new OffscreenCanvas(width, height)) {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(video, 0, 0, width, height);
  return context;
}

export async function liveCameraOf(video: HTMLVideoElement, track: MediaStreamTrack): Promise<LiveCamera> {
  const frames = new OffscreenCanvas(1, 1);
  return {
    hasFlash: 'torch' in track.getCapabilities(),
    choices: (await listCameras()).map(({ deviceId: id, label }) => ({
      id,
      label,
      inUse: id === track.getSettings().deviceId,
    })),
    async nextFrame() {
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      const scale = FRAME_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight);
      const [width, height] = [video.videoWidth, video.videoHeight].map((side) => Math.round(side * scale));
      if (!Number.isFinite(scale)) return null;
      const { data } = draw(video, { width, height }, frames).getImageData(0, 0, width, height);
      return { width, height, rgba: new Uint8Array(data.buffer) };
    },
    async takePhoto() {
      const { canvas } = draw(video, { width: video.videoWidth, height: video.videoHeight });
      const jpeg = canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
      return { name: 'photo.jpg', read: async () => new Uint8Array(await (await jpeg).arrayBuffer()) };
    },
  };
}
