import { type ChosenFile, IMPORT_LIMITS } from '@potty/core/import-file';
import type { ImportPlan } from '@potty/core/import-plan';
import { countEntries } from '@potty/core/labels';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { ProgressBar } from '@/components/controls/progress-bar';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { leastUsedColor } from '@/components/dogs/color-choice';
import { goBack } from '@/lib/go-back';
import { useLongJob } from '@/lib/hooks/use-long-job';
import { type ImportDraft, openImport, previewImport, saveImport } from '@/lib/log/import-log';
import { chooseFile } from '@/lib/sharing/choose-file';
import { phone } from '@/lib/this-phone';
import { ImportPreview, ProblemList } from './import-preview';
import { ImportQuestions } from './import-questions';

function Guide(): ReactNode {
  return (
    <Card>
      <Text variant="strong">Bring in an earlier log</Text>
      <Text variant="small">
        Choose a file from Export, or a sheet saved as CSV with the columns date, time and type. It can also have dog,
        outcome, spot and note.
      </Text>
      <Text variant="caption" color="quiet" selectable>
        {'date, time, type, spot\n2026-06-10, 7:05, Pee outside\n2026-06-10, 8:30 PM, Poop accident, Kitchen'}
      </Text>
      <Text variant="small">You see what it holds before anything is saved. A file can have {IMPORT_LIMITS}.</Text>
    </Card>
  );
}

export function ImportScreen(): ReactNode {
  const reading = useLongJob((source: ChosenFile | ImportDraft, pace) =>
    'sheet' in source ? previewImport(phone.log, source, pace) : openImport(phone.log, source, pace),
  );
  const saving = useLongJob(
    async (plan: ImportPlan, pace) => {
      reading.reset();
      await saveImport(phone.log, plan, leastUsedColor, pace);
      return plan.entries.length;
    },
    { finish: true },
  );
  const choosing = useMutation({
    mutationFn: chooseFile,
    onSuccess: (file) => {
      if (!file) return;
      saving.reset();
      reading.mutate(file);
    },
  });
  const source = reading.data ?? reading.variables;
  const draft = source && 'sheet' in source ? source : null;
  const plan = draft?.plan;

  return (
    <Screen title="Import" onBack={saving.isPending ? null : () => goBack('/family')}>
      {source ? <Text variant="strong">{source.name}</Text> : <Guide />}
      {draft && (
        <ImportQuestions draft={draft} onAnswer={(answers) => reading.mutate({ ...draft, answers, plan: null })} />
      )}
      {plan && !saving.isPending && <ImportPreview plan={plan} onImport={() => saving.mutate(plan)} />}
      {reading.isPending && <ProgressBar label="Reading the file" progress={reading.progress} />}
      {saving.isPending && <ProgressBar label="Saving the entries" progress={saving.progress} />}
      {saving.isSuccess && (
        <Notice tone="good" action={{ label: 'Open History', onPress: () => router.dismissTo('/history') }}>
          {`Imported ${countEntries(saving.data)}.`}
        </Notice>
      )}
      <ErrorNotice error={choosing.error ?? reading.error ?? saving.error} />
      {saving.isError && <Notice>Choose the file again to add the rest. Nothing is added twice.</Notice>}
      <Button
        kind={draft ? 'plain' : 'main'}
        icon={FileUp}
        label="Choose file"
        disabled={reading.isPending || saving.isPending}
        onPress={() => choosing.mutate()}
      />
      {plan && <ProblemList problems={plan.problems} />}
    </Screen>
  );
}
