import type { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

/** In a file of its own, since only Metro has `require.context`. */
export const routes: ComponentProps<typeof ExpoRoot>['context'] = require.context('../../../app', true, /\.tsx$/);
