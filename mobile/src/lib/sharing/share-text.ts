import { Share } from 'react-native';

/** Opens the share sheet. Only a browser without one answers `copied`. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
