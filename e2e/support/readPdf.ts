import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Returns the text of each page, with every run of white space as one space. */
export function readPdfPages(path: string): string[] {
  const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

export function readPdfText(path: string): string {
  return readPdfPages(path).join(' ');
}

/** Returns the size in pixels of each raster image, leaving out transparency masks. */
export function listPdfImages(path: string): { width: number; height: number }[] {
  return execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([, , , width, height]) => ({ width: Number(width), height: Number(height) }));
}

/** Counts the opaque pixels of the first image, a drawn signature. A blank capture has none. */
export function countInkPixels(path: string): number {
  execFileSync('pdfimages', [path, path]);
  // The second file is the first image's transparency mask: a text header, then 3 bytes a pixel.
  const mask = readFileSync(`${path}-001.ppm`);
  return mask.filter((byte) => byte === 255).length / 3;
}
