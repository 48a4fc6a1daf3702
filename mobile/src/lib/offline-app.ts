/** A phone already holds the whole app. The web twin has to fetch it. */
export function keepAppOffline(): void {}
