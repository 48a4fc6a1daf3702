import { displayNameField } from '@potty/core/fields';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';

export const nameSchema = z.object({ displayName: displayNameField });

/** The display name is asked for in the same way on every screen. */
export const NAME_FIELD = {
  name: 'displayName',
  label: 'Your name',
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const satisfies TextInputProps & { name: string; label: string };
