import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The backend's address, without a slash at the end. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;

  // In development the backend runs beside the bundler.
  const bundler = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  if (!bundler) throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
  return `http://${bundler.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
