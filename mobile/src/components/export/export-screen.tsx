import { type DayRange, type ExportFormat, instantsOf } from '@potty/core/export-file';
import { countEntries } from '@potty/core/labels';
import { stageOf } from '@potty/core/pace';
import { periodStart } from '@potty/core/trends';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/controls/button';
import { type Choice, ChoiceChips } from '@/components/controls/choice-chips';
import { DateField } from '@/components/controls/date-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Field } from '@/components/controls/field';
import { LogGapNotice } from '@/components/controls/log-gap-notice';
import { Notice } from '@/components/controls/notice';
import { ProgressBar } from '@/components/controls/progress-bar';
import { Screen } from '@/components/controls/screen';
import { dayOf } from '@/components/controls/wall-clock';
import { goBack } from '@/lib/go-back';
import { PremiumOnly } from '@/components/premium/premium-only';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useLongJob } from '@/lib/hooks/use-long-job';
import { useMinute } from '@/lib/hooks/use-now';
import { exportLog } from '@/lib/log/export-log';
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
  const exporting = useLongJob(async (_, pace) => {
    const file = await exportLog(phone.log, format, range, stageOf(pace, 0, 0.9));
    await shareFile(file, stageOf(pace, 0.9, 1));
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
      <LogGapNotice />
      <ErrorNotice error={exporting.error ?? error} />
      <Button
        icon={Download}
        label={`Export ${format.toUpperCase()}`}
        disabled={backwards || counts?.entries === 0}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exporting.isPending && <ProgressBar label="Writing the file" progress={exporting.progress} />}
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
