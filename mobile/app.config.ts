import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Puppy Potty Log',
  slug: 'puppy-potty-log',
  scheme: 'puppypottylog',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
