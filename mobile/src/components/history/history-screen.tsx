import { TYPE_LABELS } from '@potty/core/labels';
import type { EntryType } from '@potty/core/records';
import { sharedText } from '@potty/core/shared-text';
import { startOfDay } from '@potty/core/time';
import { useMutation } from '@tanstack/react-query';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { type Choice, ChoiceChips } from '@/components/controls/choice-chips';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDogFilter } from '@/components/dogs/use-dog-filter';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { shareText } from '@/lib/sharing/share-text';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { HistoryList } from './history-list';

type Types = readonly EntryType[] | undefined;

const only = (type: EntryType): Choice<Types> => ({ value: [type], label: TYPE_LABELS[type] });

const TYPE_FILTERS: Choice<Types>[] = [
  { value: undefined, label: 'All' },
  only('pee'),
  only('poop'),
  only('meal'),
  only('water'),
  { value: ['nap_start', 'nap_end'], label: 'Nap' },
  { value: ['crate_in', 'crate_out'], label: 'Crate' },
  only('walk'),
  only('wake'),
];

export function HistoryScreen(): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const names = useNames();
  const [dogId, setDogId] = useDogFilter();
  const [types, setTypes] = useState<Types>();

  const sharing = useMutation({
    mutationFn: async () => {
      const today = startOfDay(phone.log.now());
      const entries = await phone.log.read({ from: today, to: startOfDay(today, 1), dogId });
      return shareText(sharedText(today, dogId ? [dogId] : dogs.map(({ id }) => id), entries, names));
    },
  });
  const share = dogs.length > 0 && (
    <Button
      kind="link"
      icon={ShareIcon}
      label="Share today"
      maxFontSizeMultiplier={1.4}
      onPress={() => sharing.mutate()}
      style={styles.share}
    />
  );

  return (
    <Screen tab title="History" scroll={false} action={share}>
      <View style={styles.filters}>
        <DogChoice offerAll label="Dog" value={dogId} onChange={setDogId} />
        <ChoiceChips scroll label="Type" options={TYPE_FILTERS} value={types} onChange={setTypes} />
        <ErrorNotice error={sharing.error} />
        {sharing.data === 'copied' && (
          <Notice tone="good" action={{ label: 'OK', onPress: sharing.reset }}>
            Copied. Paste today's log into a message.
          </Notice>
        )}
      </View>
      {/* Another filter is another list, which starts at its top. */}
      <HistoryList key={`${dogId} ${types}`} dogId={dogId} types={types} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  share: { flexShrink: 1, marginRight: -space.sm },
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
