import type { Pace } from '@potty/core/pace';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** How long a job may run before the screen gets a turn, in milliseconds. */
const TURN = 24;

/** In whole percent. It is a store so that only the bar draws again. */
export type Progress = StoreApi<number>;

/** A mutation that works in slices and reports how far it is. Leaving the screen ends it, unless it must `finish`. */
export function useLongJob<Result, Input = void>(
  work: (input: Input, pace: Pace) => Promise<Result>,
  { finish = false } = {},
): UseMutationResult<Result, Error, Input> & { progress: Progress } {
  const [progress] = useState(() => createStore(() => 0));
  const wanted = useRef(true);
  useEffect(() => {
    wanted.current = true;
    return () => void (wanted.current = finish);
  }, [finish]);

  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      let turnStart = -Infinity;
      const pace: Pace = async (done) => {
        if (performance.now() - turnStart < TURN) return;
        progress.setState(Math.floor(100 * done));
        await new Promise((resume) => setTimeout(resume));
        if (!wanted.current) throw new Error('The screen was closed.');
        turnStart = performance.now();
      };
      // The press that started it has used up the first turn.
      await pace(0);
      return work(input, pace);
    },
    gcTime: 0,
  });
  return { ...mutation, progress };
}
