import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { FEW_FRAMES } from '@/lib/after-paint';
import type { CoverableProps } from './modal';

const elementOf = (view: RefObject<View | null>): HTMLElement => view.current as unknown as HTMLElement;

// Both steps make the browser restyle the page, so they wait until the layer has been drawn.
export function Coverable({ covered, children }: CoverableProps): ReactNode {
  const view = useRef<View>(null);
  useEffect(() => {
    if (!covered) return;
    const page = elementOf(view);
    const opener = document.activeElement as HTMLElement | null;
    const timer = setTimeout(() => page.toggleAttribute('inert', true), FEW_FRAMES);
    return () => {
      clearTimeout(timer);
      page.removeAttribute('inert');
      opener?.focus({ preventScroll: true });
    };
  }, [covered]);
  return (
    <View ref={view} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function useModalFocus(start: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const first = elementOf(start);
    const dialog = first.closest('[aria-modal]');
    const focusedDialog = (): Element | null | undefined => document.activeElement?.closest('[aria-modal]');
    first.setAttribute('tabindex', '-1');
    first.style.setProperty('outline', 'none');
    const timer = setTimeout(() => focusedDialog() ?? first.focus({ preventScroll: true }), FEW_FRAMES);
    const onKey = ({ key }: KeyboardEvent): void => {
      // A question on top of the layer takes the key for itself.
      if (key === 'Escape' && (focusedDialog() ?? dialog) === dialog) dismiss();
    };
    document.addEventListener('keydown', onKey, true);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('keydown', onKey, true);
    };
  }, [start]);
}
