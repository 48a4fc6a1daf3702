import { INTERVAL_MESSAGE, parseInterval } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/controls/text-field';

interface IntervalFieldProps {
  label: string;
  minutes: number;
  onChange: (minutes: number) => void;
}

interface Draft {
  text: string;
  /** The interval before this edit, and the one that the edit has saved since. */
  before: number;
  saved: number;
  finished: boolean;
}

/**
 * Saves as you type, so that the preview follows and leaving loses nothing. Text that is no interval puts the old one
 * back: "900" passes through "90", which nobody asked for.
 */
export function IntervalField({ label, minutes, onChange }: IntervalFieldProps): ReactNode {
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  // A suggestion or a copy from another dog replaces what was typed.
  const draft = lastDraft?.saved === minutes ? lastDraft : null;
  const isValid = !draft || parseInterval(draft.text) !== null;
  // "1" may be on its way to "15".
  const isUnfinished = draft && !draft.finished && /^\d?$/.test(draft.text);

  function type(text: string): void {
    const before = draft?.before ?? minutes;
    const saved = parseInterval(text) ?? before;
    setDraft({ text, before, saved, finished: false });
    if (saved !== minutes) onChange(saved);
  }

  return (
    <TextField
      label={label}
      value={draft?.text ?? String(minutes)}
      onChangeText={type}
      onBlur={() => setDraft(isValid ? null : { ...draft, finished: true })}
      error={isValid || isUnfinished ? undefined : `${INTERVAL_MESSAGE}. It stays at ${minutes} until then.`}
      hint={minutes > 60 ? formatDuration(minutes * MINUTE) : undefined}
      inputMode="numeric"
      returnKeyType="done"
    />
  );
}
