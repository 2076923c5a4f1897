import { execFileSync } from 'node:child_process';

const run = (command: string, args: string[], pdf: Uint8Array) =>
  execFileSync(command, args, { input: Buffer.from(pdf), maxBuffer: 1 << 28, stdio: 'pipe' });

/** The text that Poppler extracts, with runs of white space as one space. */
export const pdfText = (pdf: Uint8Array) =>
  run('pdftotext', ['-raw', '-', '-'], pdf).toString().replace(/\s+/g, ' ').trim();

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
