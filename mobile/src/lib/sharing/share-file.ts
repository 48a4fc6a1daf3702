import type { ExportFile } from '@potty/core/export-file';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the file to the cache and opens the share sheet. */
export async function shareFile({ name, mimeType, uti, text }: ExportFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
