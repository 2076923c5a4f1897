import { useEffect, useRef, useState } from 'react';
import type { ExportResult, ExportStep } from '@/lib/features/export/types';
import { reportFailure } from '@/lib/features/notices/notices';
import type { Format } from './formats';

interface Run {
  format: Format;
  password?: string;
  step: ExportStep;
  fraction: number;
  result?: ExportResult;
}

/** One export at a time. Leaving the sheet cancels it. */
export function useExportRun(documentId: string) {
  const [run, setRun] = useState<Run | null>(null);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function cancel() {
    running.current?.abort();
    setRun(null);
  }

  async function start(format: Format, password?: string) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (step: ExportStep, fraction: number, result?: ExportResult) =>
      void (signal.aborted || setRun({ format, password, step, fraction, result }));
    show(format.steps[0], 0);
    try {
      show(format.steps[0], 1, await format.make(documentId, { password, signal, onProgress: show }));
    } catch (error) {
      if (signal.aborted) return;
      cancel();
      reportFailure(error);
    }
  }

  return { run, start, cancel };
}
