let hour12: boolean | undefined;

/** A browser tells only what its language prefers. */
export function uses12HourClock(): boolean {
  return (hour12 ??= new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === true);
}
