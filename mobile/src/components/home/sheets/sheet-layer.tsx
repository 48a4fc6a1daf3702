import type { ReactNode } from 'react';
import { SheetFrame } from '@/components/controls/sheet-frame';
import { useHomeState } from '../home-state';
import { HomeSheets } from './home-sheets';

export function SheetLayer({ open }: { open: boolean }): ReactNode {
  return (
    <SheetFrame open={open}>
      <OpenSheet />
    </SheetFrame>
  );
}

/** Reads the state by itself, so that the frame around it need not render again. */
function OpenSheet(): ReactNode {
  const sheet = useHomeState((state) => state.sheet);
  return sheet && <HomeSheets sheet={sheet} />;
}
