import { createBirpc } from 'birpc';
import pLimit from 'p-limit';
import type { Language } from '@/lib/i18n/languages';
import { clamp } from '@/lib/model/geometry';
import { unwrap } from '@/lib/model/outcome';
import type { Strip } from '@/lib/model/recognition';
import type { LineReader } from './protocol';

const WORKERS = clamp(navigator.hardwareConcurrency, 1, 8);
/** A second line waits in each worker, which would otherwise stand idle while the interface is busy. */
const LINES_PER_WORKER = 2;
const IDLE_MS = 60_000;
const SILENCE_LIMIT_MS = 90_000;

function startReader() {
  const worker = new Worker('/recogniser/worker.js');
  const remote = createBirpc<LineReader>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (receive) => worker.addEventListener('message', (event) => receive(event.data)),
      timeout: SILENCE_LIMIT_MS,
    },
  );
  worker.addEventListener('error', release);
  return { worker, remote, lines: 0 };
}

const inTurn = pLimit(WORKERS * LINES_PER_WORKER);
let readers: ReturnType<typeof startReader>[] = [];
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function release() {
  for (const { worker, remote } of readers.splice(0)) {
    worker.terminate();
    remote.$close();
  }
}

function wake() {
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => (inTurn.activeCount > 0 ? wake() : release()), IDLE_MS);
  if (readers.length === 0) readers = Array.from({ length: WORKERS }, startReader);
  return readers;
}

export const loadLanguages = (languages: Language[]) =>
  Promise.all(wake().flatMap(({ remote }) => languages.map((language) => remote.load(language))));

/** Reads one line in whichever worker has least to do. */
export const readStrip = (strip: Strip, language: Language, signal: AbortSignal) =>
  inTurn(async () => {
    signal.throwIfAborted();
    const reader = wake().reduce((best, next) => (next.lines < best.lines ? next : best));
    reader.lines++;
    try {
      return unwrap(await reader.remote.read(strip, language));
    } catch (error) {
      // WebAssembly that has failed once cannot be trusted again, so Retry gets new workers.
      if (readers.includes(reader)) release();
      throw error;
    } finally {
      reader.lines--;
    }
  });
