import { entryLabel } from '@potty/core/labels';
import { compareText } from '@potty/core/order';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { Field } from '@/components/controls/field';
import { useNames } from '@/lib/hooks/use-names';
import { entriesOf, type LoggedRow } from '@/lib/log/rows';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { space } from '@/theme';

interface PartChoiceProps {
  row: LoggedRow;
  /** Undefined is the whole row. */
  part: LoggedEntry | undefined;
  onChange: (part: LoggedEntry | undefined) => void;
}

/** Narrows the form to one of the entries that a tap wrote. */
export function PartChoice({ row, part, onChange }: PartChoiceProps): ReactNode {
  const names = useNames();
  const [isOpen, setIsOpen] = useState(false);
  const entries = entriesOf(row);
  if (entries.length < 2 && !part) return null;
  if (!isOpen) return <Button kind="link" label="Edit one part" onPress={() => setIsOpen(true)} style={styles.link} />;
  const options = entries
    .sort((a, b) => compareText(names.dog(a.dogId), names.dog(b.dogId)))
    .map((entry) => ({
      value: entry.id,
      label: row.dogIds.length > 1 ? `${names.dog(entry.dogId)} · ${entryLabel(entry)}` : entryLabel(entry),
    }));
  return (
    <Field label="Edit">
      <ChoiceChips
        label="Edit"
        options={[{ value: undefined, label: 'All of it' }, ...options]}
        value={part?.id}
        onChange={(id) => onChange(entries.find((entry) => entry.id === id))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.md },
});
