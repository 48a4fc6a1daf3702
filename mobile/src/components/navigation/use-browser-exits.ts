/** A phone has no way out of a screen that the navigator does not see. */
export function useBrowserExits(_guarded: boolean): void {}
