import type { ListTuning } from './list-tuning';

/** A browser renders and lays out on one thread, so rows come a few at a time and few are kept. */
export const LIST_TUNING: ListTuning = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 16,
  windowSize: 3,
  onEndReachedThreshold: 4,
};
