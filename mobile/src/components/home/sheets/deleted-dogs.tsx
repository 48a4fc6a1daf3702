/** Another member may delete a dog while a sheet or a form is open on it. */
import { listNames } from '@potty/core/names';
import { NOT_SURE_WHO } from '@potty/core/records';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import type { LogSnapshot } from '@/lib/log/snapshot';

export function isDeleted({ dogs, archivedDogs }: LogSnapshot, dogId: string): boolean {
  return dogId !== NOT_SURE_WHO && ![...dogs, ...archivedDogs].some(({ id }) => id === dogId);
}

/** Those of `dogIds` that still exist; once none does, the family's other dogs. */
export function useRemainingDogs(dogIds: readonly string[]): string[] {
  return useLog(
    useShallow((snapshot) => {
      const remaining = dogIds.filter((id) => !isDeleted(snapshot, id));
      return remaining.length > 0 ? remaining : snapshot.dogs.map(({ id }) => id);
    }),
  );
}

/** Call it from when the sheet or form opens: a deleted dog's name is no longer in the log. */
export function useDeletedDogsText(dogIds: readonly string[]): string | undefined {
  const [names] = useState(useNames());
  const deleted = useLog(useShallow((snapshot) => dogIds.filter((id) => isDeleted(snapshot, id))));
  if (deleted.length === 0) return undefined;
  return `${listNames(deleted.map(names.dog))} ${deleted.length > 1 ? 'were' : 'was'} deleted on another phone.`;
}

export function DeletedDogsNotice({ dogIds }: { dogIds: readonly string[] }): ReactNode {
  const text = useDeletedDogsText(dogIds);
  return text && <Notice tone="attention">{text}</Notice>;
}
