import type { ExportFile } from '@potty/core/export-file';
import { MINUTE } from '@potty/core/time';

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, text }: ExportFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
