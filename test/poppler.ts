import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const run = (command: string, args: string[], pdf?: Uint8Array) =>
  execFileSync(command, args, { input: pdf && Buffer.from(pdf), maxBuffer: 1 << 28, stdio: 'pipe' });

/** The text that Poppler extracts, with runs of white space as one space. */
export const pdfText = (pdf: Uint8Array, password?: string) =>
  run('pdftotext', ['-raw', ...(password ? ['-upw', password] : []), '-', '-'], pdf)
    .toString()
    .replace(/\s+/g, ' ')
    .trim();

/** The words that Poppler finds, with their boxes in points on the page as it is shown. */
export function pdfWords(pdf: Uint8Array, page = 1) {
  const html = run('pdftotext', ['-bbox', '-cropbox', '-f', `${page}`, '-l', `${page}`, '-', '-'], pdf).toString();
  return [...html.matchAll(/xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g)].map(
    ([, left, top, right, bottom, text]) => ({
      text,
      x: +left,
      y: +top,
      width: +right - +left,
      height: +bottom - +top,
    }),
  );
}

export const pdfPageCount = (pdf: Uint8Array) =>
  Number(/^Pages:\s+(\d+)/m.exec(run('pdfinfo', ['-'], pdf).toString())![1]);

/** A page as Poppler draws it, at one pixel a point unless `dpi` says otherwise. */
export function pdfPicture(pdf: Uint8Array, page = 1, dpi = 72) {
  const ppm = run('pdftoppm', ['-cropbox', '-r', `${dpi}`, '-f', `${page}`, '-l', `${page}`, '-'], pdf);
  const [header, ...size] = /^P6\s+(\d+)\s+(\d+)\s+255\s/.exec(ppm.toString('latin1', 0, 40))!;
  const [width, height] = size.map(Number);
  const rgb = ppm.subarray(header.length);
  const at = (x: number, y: number) => [...rgb.subarray((Math.floor(y) * width + Math.floor(x)) * 3).subarray(0, 3)];
  return { width, height, rgb, at };
}

export const pdfPng = (pdf: Uint8Array, dpi: number) => run('pdftoppm', ['-png', '-r', `${dpi}`, '-'], pdf);

/** What qpdf prints for these options. It throws on any warning. */
export function qpdf(pdf: Uint8Array, options: string[], output: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), 'qpdf-'));
  try {
    writeFileSync(join(folder, 'in.pdf'), pdf);
    return run('qpdf', [...options, join(folder, 'in.pdf'), ...output]).toString('latin1');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Every object of the file, used or not, with its streams unpacked. */
export const pdfInsides = (pdf: Uint8Array, password = '') =>
  qpdf(
    pdf,
    [`--password=${password}`, '--decrypt', '--qdf', '--preserve-unreferenced', '--object-streams=disable'],
    ['-'],
  );
