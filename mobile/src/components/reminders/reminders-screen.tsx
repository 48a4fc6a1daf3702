import type { DogStatus } from '@potty/core/dog-status';
import type { Dog } from '@potty/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { Fragment, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterPaint } from '@/components/controls/after-paint';
import { RowGroup } from '@/components/controls/card';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { useDogStatuses } from '@/lib/reminders/use-dog-statuses';
import { space, themedStyles } from '@/theme';
import { BasicSettings } from './basic-settings';
import { CopySettings } from './copy-settings';
import { ExtraSettings } from './extra-settings';
import { OffDutySettings } from './off-duty-settings';
import { PermissionNotice } from './permission-notice';
import { ReminderPreview } from './reminder-preview';
import { NamedSetting } from './setting';
import { ShareRoutine } from './share-routine';
import { useSettingsEditor } from './use-settings-editor';
import { WakeSettings } from './wake-settings';

interface DogRemindersProps {
  dog: Dog;
  dogs: Dog[];
  status: DogStatus;
  onChoose: (dogId: string | undefined) => void;
}

function DogReminders({ dog, dogs, status, onChoose }: DogRemindersProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const names = useNames();
  const editor = useSettingsEditor(dog.id);
  const others = dogs.filter(({ id }) => id !== dog.id);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[1]}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
    >
      <View style={others.length > 0 && styles.chooser}>
        <DogChoice label="Dog" value={dog.id} onChange={onChoose} />
      </View>
      <View style={styles.pinned}>
        <ReminderPreview dogName={names.dog(dog.id)} status={status} />
        <ErrorNotice error={editor.error} />
      </View>
      <View style={styles.settings}>
        <Text variant="caption" color="quiet" centered>
          These settings apply on this phone only.
        </Text>
        <PermissionNotice />
        {dog.houseTrained && (
          <RowGroup>
            <NamedSetting
              editor={editor}
              name="evenIfHouseTrained"
              label="Remind me anyway"
              detail={`${names.dog(dog.id)} is house-trained`}
            />
          </RowGroup>
        )}
        {/* Half-typed text and a copy's Undo belong to one dog. */}
        {status.kind !== 'houseTrained' && (
          <Fragment key={dog.id}>
            <BasicSettings editor={editor} dog={dog} />
            <AfterPaint>
              <WakeSettings editor={editor} />
              <ExtraSettings editor={editor} dogId={dog.id} />
              <OffDutySettings editor={editor} now={status.now} />
              <ShareRoutine editor={editor} dog={dog} />
              {others.length > 0 && <CopySettings editor={editor} dogId={dog.id} others={others} />}
            </AfterPaint>
          </Fragment>
        )}
      </View>
    </ScrollView>
  );
}

export function RemindersScreen(): ReactNode {
  const [chosenId, setChosenId] = useState(useLocalSearchParams<{ dog?: string }>().dog);
  const dogs = useLog((snapshot) => snapshot.dogs);
  const [onHomeId] = useShownDogIds();
  const statuses = useDogStatuses();
  const dog = dogs.find(({ id }) => id === chosenId) ?? dogs.find(({ id }) => id === onHomeId) ?? dogs[0];
  const status = dog && statuses[dog.id];
  return (
    <Screen title="Reminders" scroll={false}>
      {dog && status ? (
        <DogReminders dog={dog} dogs={dogs} status={status} onChoose={setChosenId} />
      ) : (
        <EmptyState
          icon={Bell}
          title="No dog yet"
          message="Each dog gets its own reminders."
          action={{ label: 'Add dog', onPress: () => router.push('/dogs/new') }}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: space.lg },
  chooser: { paddingTop: space.sm },
  pinned: { gap: space.sm, paddingVertical: space.sm, backgroundColor: colors.page },
  settings: { gap: space.md },
}));
