import { Platform } from 'react-native';
import { NoAddressError } from './errors';

/** The backend's address, without a slash at the end. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  // In development the backend runs beside the bundler, whose address Expo puts in `location` on a phone too.
  if (__DEV__) return `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
  if (Platform.OS === 'web') return window.location.origin;
  throw new NoAddressError();
}
