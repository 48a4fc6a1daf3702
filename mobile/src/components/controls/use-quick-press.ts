import type { TappableProps } from './tappable';

export interface PressHandlers {
  onPress: () => void;
  onLongPress: () => void;
}

/** A phone already acts as the finger lifts. The web twin makes a browser do the same. */
export function useQuickPress(handlers: PressHandlers): TappableProps {
  return handlers;
}
