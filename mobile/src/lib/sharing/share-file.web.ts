import type { ExportFile } from '@potty/core/export-file';
import { inTurn, type Pace } from '@potty/core/pace';
import { MINUTE } from '@potty/core/time';

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, parts }: ExportFile, pace: Pace): Promise<void> {
  const blobs: Blob[] = [];
  await inTurn(parts, pace, (part) => blobs.push(new Blob([part])));
  const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
