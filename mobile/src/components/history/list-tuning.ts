import type { FlatListProps } from 'react-native';

export type ListTuning = Pick<
  FlatListProps<unknown>,
  'initialNumToRender' | 'maxToRenderPerBatch' | 'updateCellsBatchingPeriod' | 'windowSize' | 'onEndReachedThreshold'
>;

/** A phone scrolls on its own thread, and does best with the list's defaults. */
export const LIST_TUNING: ListTuning = {};
