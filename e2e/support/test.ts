import { test as base, expect, type BrowserContext } from '@playwright/test';
import { serve } from '../../scripts/serve';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const TABLET = { viewport: { width: 1024, height: 768 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

const isLocal = (url: string) => /^(blob:|data:|http:\/\/localhost:)/.test(url);

/** Collects what must never happen: a request that leaves localhost, one that the policy had to stop, or a crash. */
export function watch(context: BrowserContext, faults: string[]) {
  context.on('request', (request) => isLocal(request.url()) || faults.push(`request to ${request.url()}`));
  context.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
  context.on('weberror', (event) => faults.push(`uncaught ${event.error().stack}`));
}

/** Every browser test starts with an empty library, on the built app. */
export const test = base.extend<{ faults: string[] }, { address: string }>({
  address: [
    async ({ browserName: _ }, use) => {
      const server = await serve('dist', 0);
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ address }, use) => use(address),
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
