import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (typeof navigator.share === 'function') {
    await navigator.share({ text }).catch((error: Error) => {
      // Closing the sheet is not a failure.
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  }
  if (!(await setStringAsync(text))) throw new Error('This browser allows neither sharing nor copying.');
  return 'copied';
}
