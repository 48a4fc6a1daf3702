import type { PhonesReply } from '@potty/core/access-api';
import { MINUTE } from '@potty/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncStatus } from '@/lib/hooks/use-log';
import { queryKeys } from '@/lib/query-client';
import { phone } from '@/lib/this-phone';
import { useFamily } from './use-family';

/** What only the server knows about the family's phones. It is asked again when the members or the creator change. */
export function usePhones(): UseQueryResult<PhonesReply> {
  const { family, members, me } = useFamily();
  return useQuery({
    queryKey: queryKeys.phones([me?.id, family?.createdBy, members.length]),
    queryFn: () => phone.account.phones(),
    enabled: useSyncStatus(({ connection }) => connection === 'online'),
    refetchInterval: MINUTE,
    gcTime: 0,
  });
}
