import { sessionOf } from '@potty/core/dog-state';
import { isOutside, tapLabel, type TapAction } from '@potty/core/taps';
import { useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/controls/error-notice';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Sheet } from '@/components/controls/sheet';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { haptics } from '@/lib/haptics';
import { useLog } from '@/lib/hooks/use-log';
import type { TapReceipt, TapRequest } from '@/lib/log/taps';
import { phone } from '@/lib/this-phone';
import { radius, space, themedStyles } from '@/theme';
import { showSheet, type Missed } from '../home-state';
import { AddedLines } from './added-lines';
import { ChosenTimeField } from './chosen-time-field';
import { DeletedDogsNotice } from './deleted-dogs';
import { DogChips } from './dog-chips';
import { FollowUp, followUpTitle, useFollowUp } from './follow-up';
import { useTickedDogs } from './use-ticked-dogs';

/** Both faces of Nap and Crate: at an earlier time either may be meant. */
const ROWS: TapAction[][] = [
  ['pee_outside', 'poop_outside', 'both_outside'],
  ['pee_accident', 'poop_accident', 'no_luck'],
  ['meal', 'water', 'walk', 'wake'],
  ['nap_start', 'nap_end', 'crate_in', 'crate_out'],
];

function Buttons({ onPress }: { onPress: (action: TapAction) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {ROWS.flatMap((row) =>
        row.map((action) => (
          <QuickTappable
            key={action}
            onPress={() => onPress(action)}
            style={[styles.button, row.length === 3 && styles.third, isOutside(action) && styles.outside]}
          >
            <Text
              variant="captionStrong"
              color={isOutside(action) ? 'onMain' : 'text'}
              centered
              maxFontSizeMultiplier={1.6}
            >
              {tapLabel(action)}
            </Text>
          </QuickTappable>
        )),
      )}
    </View>
  );
}

function MissedLines(missed: Missed): ReactNode {
  const styles = useStyles();
  const onHome = useLog((snapshot) => snapshot.dogs).map(({ id }) => id);
  const dogs = useTickedDogs([...new Set([...onHome, ...missed.dogIds])], () => missed.dogIds);
  const [at, setAt] = useState(missed.at);
  const [added, setAdded] = useState<TapReceipt[]>([]);
  const { question, refusal, ask, refuse, submit } = useFollowUp(async (request) => {
    const receipt = await phone.taps.tap(request);
    if (!receipt) return;
    haptics.saved();
    setAdded((before) => [receipt, ...before]);
  });

  const add = (request: TapRequest): void => {
    if (request.dogIds.length === 0) refuse(request, new Error('Choose a dog first.'));
    else submit(request, () => ask(null));
  };
  const undo = (receipt: TapReceipt): void =>
    void phone.taps.undo(receipt).then(
      () => setAdded((before) => before.filter((other) => other !== receipt)),
      (error: Error) => refuse(receipt, error),
    );
  return (
    <>
      <DeletedDogsNotice dogIds={dogs.ticked} />
      {(dogs.dogIds.length > 1 || dogs.chosen.length === 0) && !question && (
        <DogChips oneLine label="Which dogs?" role="checkbox" {...dogs} />
      )}
      {/* Only hidden, so that it remembers a date that was picked. */}
      <View style={question ? styles.hidden : styles.spaced}>
        <TouchZone meaning={question}>
          <ChosenTimeField label="When" value={at} onChange={setAt} />
        </TouchZone>
        {!question && (
          <Buttons
            onPress={(action) => add({ action, at, dogIds: dogs.chosen, skipOthers: Boolean(sessionOf(action)) })}
          />
        )}
      </View>
      {question && (
        <>
          <Text variant="strong">{`${tapLabel(question.request.action)} · ${followUpTitle(question.request.action)}`}</Text>
          <FollowUp {...question} onAnswer={add} />
          <Button kind="plain" label="Cancel" onPress={() => ask(null)} />
        </>
      )}
      <ErrorNotice error={refusal} />
      {added.length > 0 && <AddedLines receipts={added} namesDogs={dogs.dogIds.length > 1} onUndo={undo} />}
    </>
  );
}

/** For a sitter's paper note: it stays open, and takes a time and a button for each line. */
export function AddMissedSheet({ dogIds, at }: Missed): ReactNode {
  return (
    <Sheet tall title="Add missed" subtitle="Set the time, then tap what happened." onClosed={() => showSheet(null)}>
      <MissedLines dogIds={dogIds} at={at} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  hidden: { display: 'none' },
  spaced: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    flexBasis: PixelRatio.getFontScale() > 1.2 ? '40%' : '21%',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  third: { flexBasis: '30%' },
  outside: { borderColor: colors.main, backgroundColor: colors.main },
}));
