import { Problem } from '@/lib/model/problem';
import { connect } from '@/lib/platform/database';
import { engineHost } from '@/lib/platform/engine';
import { files } from '@/lib/platform/files';

export type Fault = 'killed' | 'diskFull';

const never = () => new Promise<never>(() => {});

/**
 * Loads the app's modules anew over the same database, files and web view. `failAfter` lets so many more changes reach
 * the disk, and then kills the app or fills the disk.
 */
export async function startLife() {
  const connection = await connect();
  const losses: (() => void)[] = [];
  let [stepsLeft, fault, isDead] = [Infinity, 'killed' as Fault, false];
  let onFault = () => {};
  let isInTransaction = false;

  async function step<T>(changesDisk: boolean, work: () => Promise<T>) {
    if (changesDisk && stepsLeft-- <= 0) {
      onFault();
      if (fault === 'diskFull') throw new Problem('common.notEnoughSpace');
      isDead = true;
    }
    return isDead ? never() : work();
  }

  jest.resetModules();
  jest.doMock('@/lib/platform/database', () => ({
    connect: async () => ({
      query: (sql: string, values: any[]) => step(false, () => connection.query(sql, values)),
      script: (sql: string) =>
        step(sql === 'COMMIT', () => {
          isInTransaction = sql === 'BEGIN IMMEDIATE';
          return connection.script(sql);
        }),
    }),
  }));
  jest.doMock('@/lib/platform/files', () => ({
    files: {
      ...files,
      write: (name: string, bytes: any) => step(true, () => files.write(name, bytes)),
      remove: (name: string) => step(fault === 'killed', () => files.remove(name)),
    },
  }));
  jest.doMock('@/lib/platform/engine', () => ({
    engineHost: {
      ...engineHost,
      startWorker(events: any) {
        const port = isDead ? { post() {}, end() {} } : engineHost.startWorker(events);
        // A lost worker ends the call that waits for it, and with it that call's timer.
        losses.push(events.onLost);
        return { ...port, post: (message: unknown) => (isDead ? setTimeout(events.onLost) : port.post(message)) };
      },
    },
  }));

  return {
    failAfter: (steps: number, kind: Fault) =>
      new Promise<void>((resolve) => ([stepsLeft, fault, onFault] = [steps, kind, resolve])),
    async end() {
      isDead = true;
      losses.splice(0).forEach((lose) => lose());
      if (isInTransaction) await connection.script('ROLLBACK');
    },
  };
}
