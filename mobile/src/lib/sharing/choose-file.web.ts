import type { ChosenFile } from '@potty/core/import-file';
import { getDocumentAsync } from 'expo-document-picker';

export async function chooseFile(): Promise<ChosenFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
