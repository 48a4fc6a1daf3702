import { openSession, sessionOf, SESSIONS } from '@potty/core/dog-state';
import { dogsLabel } from '@potty/core/entry-rows';
import { tapLabel, type TapAction } from '@potty/core/taps';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/controls/sheet';
import { TouchZone } from '@/components/controls/touch-guard';
import { useNames } from '@/lib/hooks/use-names';
import { space } from '@/theme';
import { save } from '../home-actions';
import { showSheet, type Draft } from '../home-state';
import { likelyDogs } from '../likely-dogs';
import { useHomeDogs, type HomeDog } from '../use-home-dogs';
import { DeletedDogsNotice } from './deleted-dogs';
import { DogTicks } from './dog-ticks';
import { useTickedDogs } from './use-ticked-dogs';

const TITLES = { nap: 'Start or end a nap', crate: 'Into the crate, or out' };

/** Nap and Crate face both ways: they end for the dogs that are resting, and start for the others. */
function groupsFor(action: TapAction, dogs: readonly HomeDog[]): { action: TapAction; dogs: readonly HomeDog[] }[] {
  const kind = sessionOf(action);
  if (!kind) return [{ action, dogs }];
  return [
    { action: SESSIONS[kind].start, dogs: dogs.filter(({ status }) => !openSession(status.state, kind)) },
    { action: SESSIONS[kind].end, dogs: dogs.filter(({ status }) => openSession(status.state, kind)) },
  ];
}

function Groups({ draft, onChoose }: { draft: Draft; onChoose: (chosen: Draft) => void }): ReactNode {
  const names = useNames();
  const offered = useHomeDogs().filter(({ id }) => draft.dogIds.includes(id));
  const groups = groupsFor(draft.action, offered).filter(({ dogs }) => dogs.length > 0);
  const { chosen, onPress } = useTickedDogs(draft.dogIds, () =>
    sessionOf(draft.action) ? draft.dogIds : likelyDogs(draft).ids,
  );
  return (
    <TouchZone meaning={groups.map(({ action, dogs }) => action + dogs.map(({ id }) => id).join()).join()}>
      <DeletedDogsNotice dogIds={draft.dogIds} />
      <View style={styles.groups}>
        {groups.map(({ action, dogs }) => {
          const dogIds = dogs.map(({ id }) => id).filter((id) => chosen.includes(id));
          const label = tapLabel(action);
          return (
            <View key={action} style={styles.group}>
              <DogTicks label={label} dogs={dogs} chosen={chosen} onPress={onPress} />
              <Button
                label={dogIds.length > 0 ? `${label} for ${dogsLabel(dogIds, names)}` : label}
                disabled={dogIds.length === 0}
                onPress={() => onChoose({ ...draft, action, dogIds })}
              />
            </View>
          );
        })}
      </View>
    </TouchZone>
  );
}

/** Asks which dogs a tap is for, when some are resting and some are up. After a hold, the time is asked next. */
export function WhoSheet({ draft, held }: { draft: Draft; held: boolean }): ReactNode {
  const kind = sessionOf(draft.action);
  const lacksTime = useRef<Draft>(null);
  return (
    <Sheet
      title={kind ? TITLES[kind] : 'Who went?'}
      subtitle={kind ? undefined : 'This also ends their nap or crate time.'}
      onClosed={() => showSheet(lacksTime.current && { kind: 'backdate', draft: lacksTime.current })}
    >
      {(close) => (
        <Groups
          draft={draft}
          onChoose={(chosen) => {
            if (held) lacksTime.current = chosen;
            else save({ action: chosen.action, dogIds: chosen.dogIds });
            close();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.xl }, group: { gap: space.sm } });
