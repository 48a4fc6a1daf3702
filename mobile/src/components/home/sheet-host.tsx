import { SECOND } from '@potty/core/time';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Coverable } from '@/components/controls/modal';
import { reportFailure } from './home-actions';
import { showSheet, useHomeState } from './home-state';

type Layer = typeof import('./sheets/sheet-layer');

const loadLayer = (): Promise<Layer> => import('./sheets/sheet-layer');

/** Long enough for launch and a first tap to be over, or for the Undo after a sheet. */
const PREPARE_AFTER = 1.5 * SECOND;

/** Shows the open sheet over `children`. Its libraries load, and its frame mounts, in a quiet moment beforehand. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useHomeState((state) => state.sheet);
  const [layer, setLayer] = useState<Layer | null>(null);
  const [frame, setFrame] = useState({ number: 0, sheet, prepared: false });
  if (frame.sheet !== sheet) setFrame({ number: frame.number + (frame.sheet ? 1 : 0), sheet, prepared: false });

  useEffect(() => {
    const prepare = (loaded: Layer): void => {
      setLayer(loaded);
      // As a transition, so that a tap meanwhile goes first.
      if (!sheet) startTransition(() => setFrame((current) => ({ ...current, prepared: true })));
    };
    const onFailure = (): void => {
      if (!sheet) return;
      showSheet(null);
      reportFailure(new Error('Nothing was saved: part of the app could not be loaded. Connect and try again.'));
    };
    const timer = setTimeout(() => void loadLayer().then(prepare, onFailure), sheet ? 0 : PREPARE_AFTER);
    return () => clearTimeout(timer);
  }, [sheet]);
  useEffect(() => () => showSheet(null), []);

  return (
    <>
      <Coverable covered={Boolean(sheet && layer)}>{children}</Coverable>
      {layer && (sheet || frame.prepared) && <layer.SheetLayer key={frame.number} open={Boolean(sheet)} />}
    </>
  );
}
