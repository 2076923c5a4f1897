import { readFileSync } from 'node:fs';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import ScanScreen from '@/app/scan';
import { readDraft } from '@/lib/features/capture/draft';
import { saveScan } from '@/lib/features/capture/finishScan';
import { exportPdf } from '@/lib/features/export/exportPdf';
import { readDocument } from '@/lib/features/library/documents';
import { whenRead } from '@/lib/features/reading/ocrState';
import { startReading } from '@/lib/features/reading/queue';
import { queryClient } from '@/lib/features/storage/liveQueries';
import { openLibrary } from '@/lib/features/storage/openLibrary';
import { fixtures, startEngine } from '@/test/phone/app';
import { pdfPageCount, pdfText } from '@/test/poppler';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
}));

// Reanimated's own stand-in for sensors expects a browser.
jest.mock('react-native-reanimated', () => {
  const upright = { sensor: { get: () => ({ interfaceOrientation: 0 }) } };
  return { __esModule: true, ...jest.requireActual('react-native-reanimated'), useAnimatedSensor: () => upright };
});

const { nativeCamera, expo } = globalThis as any;
const { requestCameraPermissionsAsync: ask, getCameraPermissionsAsync: check } = expo.modules.ExpoCamera;
const PATIENT = { timeout: 90_000, interval: 200 };
let webView: any;

async function lay(lines: string[]) {
  const jpeg = readFileSync(await fixtures.photoOf(lines));
  const rgba = await webView.evaluate(`(async () => {
    const image = Object.assign(new Image(), { src: 'data:image/jpeg;base64,${jpeg.toString('base64')}' });
    await image.decode();
    const canvas = Object.assign(new OffscreenCanvas(192, 256).getContext('2d'), { imageSmoothingQuality: 'high' });
    canvas.drawImage(image, 0, 0, 192, 256);
    return JSON.stringify([...canvas.getImageData(0, 0, 192, 256).data]);
  })()`);
  nativeCamera.scene = { jpeg, width: 192, height: 256, rgba: JSON.parse(rgba) };
}

const allow = (granted: boolean) => [ask, check].forEach((call) => call.mockResolvedValue({ granted }));

async function layOut() {
  const layout = { width: 390, height: 560 };
  fireEvent(await screen.findByTestId('stage', {}, PATIENT), 'layout', { nativeEvent: { layout } });
}

async function openCamera() {
  render(
    <QueryClientProvider client={queryClient}>
      <ScanScreen />
    </QueryClientProvider>,
  );
  await layOut();
}

async function setAppState(state: 'background' | 'active') {
  AppState.currentState = state;
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

beforeAll(async () => {
  await openLibrary();
  webView = await startEngine();
  startReading();
});

afterAll(() => queryClient.clear());

test('a refusal offers Settings, and the camera starts on return without asking again', async () => {
  allow(false);
  await openCamera();
  fireEvent.press(await screen.findByLabelText('Open Settings', {}, PATIENT));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(nativeCamera.view).toBeNull();

  await setAppState('background');
  allow(true);
  await setAppState('active');
  await layOut();
  await waitFor(() => expect(nativeCamera.view).not.toBeNull(), PATIENT);
  expect(ask).toHaveBeenCalledTimes(1);

  await setAppState('background');
  expect([nativeCamera.view, nativeCamera.textures]).toEqual([null, 0]);
  await setAppState('active');
});

test('with no frames the plain preview and the manual shutter remain', async () => {
  allow(true);
  nativeCamera.scene = null;
  await openCamera();
  await waitFor(() => expect(nativeCamera.textures).toBe(1), PATIENT);
  await waitFor(() => expect(nativeCamera.textures).toBe(0), PATIENT);
  expect(nativeCamera.view.style).toBe(StyleSheet.absoluteFill);
  expect(screen.getByText('Press the shutter when ready')).toBeTruthy();
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('two pages are taken by the auto shutter, saved, recognised and exported', async () => {
  allow(true);
  await lay(fixtures.LETTER);
  await openCamera();
  await screen.findByLabelText('Review 1 page', {}, PATIENT);
  expect(nativeCamera.gl.endFrameEXP.mock.calls.length > 0).toBe(Platform.OS === 'android');
  fireEvent.press(screen.getByLabelText('Flash'));
  expect(nativeCamera.view.enableTorch).toBe(true);
  await lay(fixtures.SECOND_PAGE);
  await screen.findByLabelText('Review 2 pages', {}, PATIENT);
  fireEvent.press(screen.getByLabelText('Done'));
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled(), PATIENT);
  screen.unmount();

  const { id } = (await readDraft())!;
  expect(router.dismissTo).toHaveBeenCalledWith(`/review?document=${id}&at=0`);
  await saveScan(id);
  await whenRead(id);
  const { bytes } = await exportPdf(id);
  expect(await readDocument(id)).toMatchObject({ isDraft: false });
  expect(pdfPageCount(bytes)).toBe(2);
  expect(pdfText(bytes)).toMatch(/Account number 4471920365[^]*orchard pipeline/);
  expect(new Directory(Paths.cache, 'Camera').list()).toEqual([]);
}, 300_000);
