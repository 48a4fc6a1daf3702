import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Log } from '../log/log';
import { queryKeys } from '../query-client';
import { phone } from '../this-phone';
import { useLog } from './use-log';

/**
 * Asks the local log, and asks again when entries change. `question` must name everything that `ask` depends on.
 * A screen that is out of sight keeps its last answer and costs a tap on Home nothing.
 */
export function useLogQuery<Answer>(
  question: readonly unknown[],
  ask: (log: Log) => Promise<Answer>,
): UseQueryResult<Answer> {
  const focused = useIsFocused();
  const entriesVersion = useLog((snapshot) => (focused ? snapshot.entriesVersion : -1));
  return useQuery({
    queryKey: queryKeys.log(question, entriesVersion),
    queryFn: () => ask(phone.log),
    enabled: focused,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
