import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';

export const TAB_BAR_HEIGHT = 64;
/** The least gap between the floating bar and the bottom of the screen. */
const TAB_BAR_OFFSET = space.sm;

/** From the bottom of the screen to the bottom of the bar. */
export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_OFFSET);
}

/** From the bottom of the screen to just above the bar: where a toast sits, and where a list's last row ends. */
export function useTabBarClearance(): number {
  return useTabBarBottom() + TAB_BAR_HEIGHT + space.sm;
}
