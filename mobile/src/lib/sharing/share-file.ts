import type { ExportFile } from '@potty/core/export-file';
import { inTurn, type Pace } from '@potty/core/pace';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the file to the cache and opens the share sheet. */
export async function shareFile({ name, mimeType, uti, parts }: ExportFile, pace: Pace): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  await inTurn(parts, pace, (part) => file.write(part, { append: true }));
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
