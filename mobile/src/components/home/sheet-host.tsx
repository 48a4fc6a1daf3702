import { SECOND } from '@potty/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { reportFailure } from './home-actions';
import { showSheet, useHomeState } from './home-state';

type Sheets = typeof import('./sheets/home-sheets');

/** Long enough for launch and a first tap to be over. */
const PRELOAD_AFTER = 2 * SECOND;

/** The sheets bring the animation libraries with them, so they load after Home is up, or when one is asked for. */
export function SheetHost(): ReactNode {
  const sheet = useHomeState((state) => state.sheet);
  const [sheets, setSheets] = useState<Sheets | null>(null);
  useEffect(() => {
    if (sheets) return;
    const onFailure = (): void => {
      if (!sheet) return;
      showSheet(null);
      reportFailure(new Error('Nothing was saved: part of the app could not be loaded. Connect and try again.'));
    };
    const load = (): void => void import('./sheets/home-sheets').then(setSheets, onFailure);
    const timer = setTimeout(load, sheet ? 0 : PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, [sheet, sheets]);
  return sheet && sheets && <sheets.HomeSheets sheet={sheet} />;
}
