import { useShallow } from 'zustand/react/shallow';
import { shownDogIds } from '../log/shown-dogs';
import { useLog } from './use-log';

export function useShownDogIds(): string[] {
  return useLog(useShallow(shownDogIds));
}
