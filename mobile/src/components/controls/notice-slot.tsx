import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';

/** The most urgent first. What passes or can be put away comes before what may stand for good, so each gets its turn. */
const URGENCIES = [
  'failure', // Something was not saved, or the log is not being shared.
  'offer', // A choice that helps only at this moment.
  'connection',
  'news',
  'permission',
  'tip',
] as const;
export type Urgency = (typeof URGENCIES)[number];

interface Claim {
  id: string;
  rank: number;
}

const Shown = createContext<string | undefined>(undefined);
const ChangeClaims = createContext<((change: (claims: Claim[]) => Claim[]) => void) | null>(null);

/** Of all the notices inside it, only the most urgent shows; among equals, the one that came first. */
export function NoticeSlot({ children }: { children: ReactNode }): ReactNode {
  const [claims, changeClaims] = useState<Claim[]>([]);
  return (
    <ChangeClaims value={changeClaims}>
      <Shown value={claims[0]?.id}>{children}</Shown>
    </ChangeClaims>
  );
}

/** Whether it is this notice's turn. Outside a slot it always is. */
export function useNoticeTurn(urgency: Urgency): boolean {
  const id = useId();
  const changeClaims = use(ChangeClaims);
  const shown = use(Shown);
  useLayoutEffect(() => {
    changeClaims?.((claims) => [...claims, { id, rank: URGENCIES.indexOf(urgency) }].sort((a, b) => a.rank - b.rank));
    return () => changeClaims?.((claims) => claims.filter((claim) => claim.id !== id));
  }, [changeClaims, id, urgency]);
  return !changeClaims || shown === id;
}
