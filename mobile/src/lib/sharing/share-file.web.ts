import type { ExportFile } from '@potty/core/export-file';
import type { Pace } from '@potty/core/pace';
import { MINUTE } from '@potty/core/time';

/** Copying a long file into one blob holds up the screen, and so does joining hundreds of blobs. */
const PARTS_PER_BLOB = 40;

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, parts }: ExportFile, pace: Pace): Promise<void> {
  const blobs: Blob[] = [];
  for (let start = 0; start < parts.length; start += PARTS_PER_BLOB) {
    blobs.push(new Blob(parts.slice(start, start + PARTS_PER_BLOB)));
    await pace(start / parts.length);
  }
  const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
