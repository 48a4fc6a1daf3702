import { type DayRange, exportFile, type ExportFormat, instantsOf } from '@potty/core/export-file';
import { countEntries } from '@potty/core/labels';
import { periodStart } from '@potty/core/trends';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/controls/button';
import { type Choice, ChoiceChips } from '@/components/controls/choice-chips';
import { DateField } from '@/components/controls/date-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Field } from '@/components/controls/field';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { dayOf } from '@/components/controls/wall-clock';
import { goBack } from '@/lib/go-back';
import { PremiumOnly } from '@/components/premium/premium-only';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { shareFile } from '@/lib/sharing/share-file';
import { phone } from '@/lib/this-phone';

const DEFAULT_DAYS = 30;
const FORMATS: Choice<ExportFormat>[] = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
];
const FORMAT_HINTS = { csv: 'Opens in a spreadsheet', json: 'For other programs' };

function ExportForm(): ReactNode {
  const now = useMinute();
  const [picked, setPicked] = useState<Partial<DayRange>>({});
  const [format, setFormat] = useState<ExportFormat>('csv');
  const today = dayOf(now);
  const range = { firstDay: dayOf(periodStart(now, DEFAULT_DAYS)), lastDay: today, ...picked };
  const backwards = range.lastDay < range.firstDay;
  const instants = instantsOf(range);
  const { data: counts, error } = useLogQuery(['export', instants], (log) => log.count(instants));
  const names = useNames();
  const exporting = useMutation({
    mutationFn: async () => shareFile(exportFile(format, range, await phone.log.read(instants), names)),
  });

  return (
    <Screen title="Export" onBack={() => goBack('/insights')}>
      <DateField
        label="From"
        value={range.firstDay}
        max={today}
        onChange={(firstDay) => setPicked({ ...picked, firstDay })}
      />
      <DateField
        label="To"
        value={range.lastDay}
        max={today}
        error={backwards ? "The last day can't be before the first" : undefined}
        onChange={(lastDay) => setPicked({ ...picked, lastDay })}
      />
      <Field label="Format" hint={FORMAT_HINTS[format]}>
        <ChoiceChips label="Format" options={FORMATS} value={format} onChange={setFormat} />
      </Field>
      {counts && !backwards && (
        <Notice>
          {counts.entries > 0
            ? `${countEntries(counts.entries)} on these days, with dog, spot, note and who logged it.`
            : 'Nothing was logged on these days. Choose other dates.'}
        </Notice>
      )}
      <ErrorNotice error={exporting.error ?? error} />
      <Button
        icon={Download}
        label={`Export ${format.toUpperCase()}`}
        disabled={backwards}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </Screen>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <PremiumOnly route="/export">
      <ExportForm />
    </PremiumOnly>
  );
}
