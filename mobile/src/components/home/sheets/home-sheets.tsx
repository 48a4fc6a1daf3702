import type { ReactNode } from 'react';
// Other imports run at their first use. This starts the animation libraries before a sheet is asked for.
import '@gorhom/bottom-sheet';
import type { HomeSheet } from '../home-state';
import { AddMissedSheet } from './add-missed-sheet';
import { CorrectSheet } from './correct-sheet';
import { DogListSheet } from './dog-list-sheet';
import { DraftSheet } from './draft-sheet';
import { RoundSheet } from './round-sheet';
import { WhoSheet } from './who-sheet';

export function HomeSheets({ sheet }: { sheet: HomeSheet }): ReactNode {
  if (sheet.kind === 'dogs') return <DogListSheet />;
  if (sheet.kind === 'round') return <RoundSheet />;
  if (sheet.kind === 'who') return <WhoSheet draft={sheet.draft} held={sheet.held} />;
  if (sheet.kind === 'missed') return <AddMissedSheet {...sheet} />;
  if (sheet.kind === 'correct') return <CorrectSheet receipt={sheet.receipt} />;
  return <DraftSheet draft={sheet.draft} firstStep={sheet.kind} />;
}
