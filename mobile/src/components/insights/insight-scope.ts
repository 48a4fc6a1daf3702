/** What the two pickers at the top of Insights have chosen. */
export interface InsightScope {
  /** Undefined is the whole family. */
  dogId: string | undefined;
  /** Null is all time. */
  dayCount: number | null;
}

export const PERIODS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'All time' },
];
