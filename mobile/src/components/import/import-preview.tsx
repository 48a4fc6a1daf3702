import type { ImportPlan } from '@potty/core/import-plan';
import type { Problem } from '@potty/core/import-sheet';
import { countEntries, countOf } from '@potty/core/labels';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';

const PROBLEMS_AT_A_TIME = 25;

const namesIn = (records: readonly { name: string }[]): string => records.map(({ name }) => name).join(', ');

function detailsOf({ entries, dogs, spots, alreadyThere, repeats, ignoredColumns }: ImportPlan): string[] {
  const days = [entries.at(-1), entries[0]].map((entry) => entry && dayjs(entry.occurredAt).format('MMM D, YYYY'));
  return [
    entries.length > 0 && [...new Set(days)].join(' to '),
    dogs.length > 0 && `${dogs.length === 1 ? 'New dog' : 'New dogs'}: ${namesIn(dogs)}`,
    spots.length > 0 && `${spots.length === 1 ? 'New spot' : 'New spots'}: ${namesIn(spots)}`,
    alreadyThere > 0 && `Already in your log, or deleted from it: ${countEntries(alreadyThere)}`,
    entries.length > 0 && repeats > 0 && `The same as a row above, and kept: ${countEntries(repeats)}`,
    ignoredColumns.length > 0 && `Columns left out: ${ignoredColumns.join(', ')}`,
  ].filter((detail) => detail !== false);
}

export function ImportPreview({ plan, onImport }: { plan: ImportPlan; onImport: () => void }): ReactNode {
  const { entries, problems } = plan;
  return (
    <>
      <Card testID="import-preview" aria-live="polite">
        <Text variant="heading">
          {entries.length > 0 ? `${countEntries(entries.length)} to add` : 'Nothing to add'}
        </Text>
        {detailsOf(plan).map((detail) => (
          <Text key={detail} variant="small">
            {detail}
          </Text>
        ))}
        {problems.length > 0 && (
          <Text variant="small" color="attention">
            {countOf(problems.length, 'row')} can't be read. Mend the file, now or later, and choose it again: nothing
            is added twice.
          </Text>
        )}
      </Card>
      {entries.length > 0 && <Button label="Import" onPress={onImport} />}
    </>
  );
}

export function ProblemList({ problems }: { problems: readonly Problem[] }): ReactNode {
  const [shown, setShown] = useState(PROBLEMS_AT_A_TIME);
  if (problems.length === 0) return null;
  return (
    <>
      <SectionLabel>Rows that can't be read</SectionLabel>
      <Card>
        {problems.slice(0, shown).map(({ line, cause }, index) => (
          <Text key={index} testID="import-problem" variant="caption">
            <Text variant="captionStrong">Line {line}:</Text> {cause}
          </Text>
        ))}
      </Card>
      {problems.length > shown && (
        <Button kind="link" label="Show more" onPress={() => setShown(shown + PROBLEMS_AT_A_TIME)} />
      )}
    </>
  );
}
