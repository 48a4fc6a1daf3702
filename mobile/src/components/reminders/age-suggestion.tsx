import { ageOn, describeAge } from '@potty/core/dog-age';
import type { Dog } from '@potty/core/records';
import { intervalForAge } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '@/components/controls/chip';
import { ListRow } from '@/components/controls/list-row';
import { useMinute } from '@/lib/hooks/use-now';
import type { SettingsEditor } from './use-settings-editor';

export function AgeSuggestion({ editor, dog }: { editor: SettingsEditor; dog: Dog }): ReactNode {
  const { settings, change } = editor;
  const now = useMinute();
  const title = 'Interval by age';
  if (!dog.birthDate) {
    return (
      <ListRow
        title={title}
        detail="Add a birth date to get a suggestion"
        onPress={() => router.push(`/dogs/${dog.id}`)}
      />
    );
  }
  const hourlyMinutes = intervalForAge(ageOn(dog.birthDate, now).months);
  const interval = formatDuration(hourlyMinutes * MINUTE);
  const inUse = settings.hourlyOn && settings.hourlyMinutes === hourlyMinutes;
  return (
    <ListRow
      title={title}
      detail={`${describeAge(dog.birthDate, now)}: about ${interval} between breaks, as general guidance.${inUse ? ' That is your interval.' : ''}`}
      trailing={
        !inUse && (
          <Chip
            role="button"
            label={`Use ${interval}`}
            onPress={() => void change({ hourlyOn: true, hourlyMinutes })}
          />
        )
      }
    />
  );
}
