import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumOptions } from '../../scripts/chromium';
import { test as base } from './test';

const FRAMES_A_SECOND = 30;

interface FakeCamera {
  film: string;
  /** Shows these JPEGs in turn, over and over, from the next time that the camera is opened. */
  play(photos: string[], secondsEach?: number): void;
}

/** Tests in a browser whose camera plays photos, and may be used without asking. */
export const test = base.extend<object, { camera: FakeCamera }>({
  camera: [
    async ({ browserName: _ }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'camera-'));
      const film = join(folder, 'film.mjpeg');
      function play(photos: string[], secondsEach = 0) {
        const frames = photos.flatMap((photo) => Array(secondsEach * FRAMES_A_SECOND || 1).fill(readFileSync(photo)));
        // A new file, since the browser may still have the last one mapped.
        rmSync(film, { force: true });
        writeFileSync(film, Buffer.concat(frames));
      }
      await use({ film, play });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, use) =>
      use(chromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${camera.film}`])),
    { scope: 'worker' },
  ],
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
});
