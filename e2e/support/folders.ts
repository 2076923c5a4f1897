import type { BrowserContext, Page } from '@playwright/test';

/** No test can drive the system's folder dialog, so it answers with a real directory in the browser's own storage. */
export const pickFoldersAs = (context: BrowserContext, name: string) =>
  context.addInitScript((picked) => {
    (window as any).showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(picked, { create: true });
  }, name);

/** Applies changes to a directory (null removes a file), then returns its files in base64. */
export const exchangeFiles = (page: Page, path: string[], changes: Record<string, string | null> = {}) =>
  page.evaluate(
    async ([names, wanted]) => {
      let directory = await navigator.storage.getDirectory();
      for (const name of names) directory = await directory.getDirectoryHandle(name, { create: true });
      for (const [name, content] of Object.entries(wanted)) {
        if (content === null) await directory.removeEntry(name).catch(() => {});
        else {
          const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
          await stream.write((Uint8Array as any).fromBase64(content));
          await stream.close();
        }
      }
      const found: Record<string, string> = {};
      for await (const [name, handle] of (directory as any).entries()) {
        // The app may be writing or removing it at this moment.
        const bytes = await handle
          .getFile()
          .then((file) => file.bytes())
          .catch(() => null);
        if (bytes?.length && !name.endsWith('.crswap')) found[name] = bytes.toBase64();
      }
      return found;
    },
    [path, changes] as const,
  );
