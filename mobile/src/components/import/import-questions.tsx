import { DATE_ORDERS } from '@potty/core/import-time';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { Field } from '@/components/controls/field';
import { Notice } from '@/components/controls/notice';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useLog } from '@/lib/hooks/use-log';
import type { ImportDraft } from '@/lib/log/import-log';

const WHOSE = 'Whose log is this?';

interface ImportQuestionsProps {
  draft: ImportDraft;
  onAnswer: (answers: ImportDraft['answers']) => void;
}

/** What the file leaves open, if anything. */
export function ImportQuestions({ draft: { questions, answers }, onAnswer }: ImportQuestionsProps): ReactNode {
  const { dates, namesNoDog } = questions;
  const dogCount = useLog(({ dogs, archivedDogs }) => dogs.length + archivedDogs.length);
  return (
    <>
      {typeof dates !== 'string' && (
        <Field label={`Which day is ${dates.text}?`} hint="Every date in the file is read that way.">
          <ChoiceChips
            label="Order of day and month"
            options={DATE_ORDERS.map((value) => ({
              value,
              label: dayjs(dates.readings[value]).format('MMMM D, YYYY'),
            }))}
            value={answers.dateOrder}
            onChange={(dateOrder) => onAnswer({ ...answers, dateOrder })}
          />
        </Field>
      )}
      {namesNoDog && dogCount === 0 && (
        <Notice>This file names no dog. Add yours under Dogs, then choose it again.</Notice>
      )}
      {namesNoDog && dogCount > 1 && (
        <Field label={WHOSE}>
          <DogChoice
            withArchived
            scroll={false}
            label={WHOSE}
            value={answers.dogId}
            onChange={(dogId) => onAnswer({ ...answers, dogId })}
          />
        </Field>
      )}
    </>
  );
}
