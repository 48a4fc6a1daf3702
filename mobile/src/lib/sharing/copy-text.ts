import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<string> {
  if (!(await setStringAsync(text))) throw new Error('Copying is not allowed here. Select the text to copy it.');
  return text;
}
