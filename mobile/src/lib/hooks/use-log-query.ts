import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Log } from '../log/log';
import { queryKeys } from '../query-client';
import { phone } from '../this-phone';

const currentVersion = (): number => phone.log.store.getState().entriesVersion;

/** Stands still while the screen is out of sight. The router's focus hooks would each cost the screen a render. */
function useEntriesVersion(): number {
  const navigation = useNavigation();
  const [version, setVersion] = useState(currentVersion);
  useEffect(() => {
    const catchUp = (): void => void (navigation.isFocused() && setVersion(currentVersion()));
    const stops = [phone.log.store.subscribe(catchUp), navigation.addListener('focus', catchUp)];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return version;
}

/**
 * Asks the local log, and asks again when entries change. `question` must name everything that `ask` depends on.
 * A screen that is out of sight keeps its last answer and costs a tap on Home nothing.
 */
export function useLogQuery<Answer>(
  question: readonly unknown[],
  ask: (log: Log) => Promise<Answer>,
): UseQueryResult<Answer> {
  return useQuery({
    queryKey: queryKeys.log(question, useEntriesVersion()),
    queryFn: () => ask(phone.log),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
