import type { ChosenFile } from '@potty/core/import-file';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null if the member closes the picker. It offers every type, since apps label CSV in many ways. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
}
