import { useEffect, useRef, useState } from 'react';
import { failureOf, liveCameraOf, openStream } from './browserCamera';
import type { PreviewProps } from './types';

export function BrowserPreview({ stage, cameraId, flash, onReady, onFailure }: PreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const element = video.current!;
    let wanted = true;
    const opened = openStream(cameraId);
    async function show(stream: MediaStream) {
      if (!wanted) return;
      const [started] = stream.getVideoTracks();
      started.addEventListener('ended', () => wanted && onFailure('missing'));
      element.srcObject = stream;
      await element.play();
      const camera = await liveCameraOf(element, started);
      if (!wanted) return;
      setTrack(started);
      onReady(camera);
    }
    opened.then(show).catch((error) => wanted && onFailure(failureOf(error)));
    return () => {
      wanted = false;
      opened.then((stream) => stream.getTracks().forEach((each) => each.stop())).catch(() => {});
    };
  }, [cameraId, onReady, onFailure]);

  useEffect(() => {
    // A camera that refuses its light goes on without it.
    if (track && 'torch' in track.getCapabilities())
      track.applyConstraints({ advanced: [{ torch: flash } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, flash]);

  return <video ref={video} muted playsInline aria-hidden style={{ position: 'absolute', ...stage }} />;
}
