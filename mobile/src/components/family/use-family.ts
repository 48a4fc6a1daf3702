import type { Family, Member } from '@potty/core/records';
import { useLog } from '@/lib/hooks/use-log';

interface FamilyView {
  family: Family | undefined;
  /** Those still in the family, in order of joining. */
  members: Member[];
  me: Member | undefined;
}

export function useFamily(): FamilyView {
  const membership = useLog((snapshot) => snapshot.membership);
  const everyone = useLog((snapshot) => snapshot.members);
  return {
    family: membership?.family,
    members: everyone.filter((member) => !member.removed),
    me: everyone.find((member) => member.id === membership?.memberId),
  };
}
