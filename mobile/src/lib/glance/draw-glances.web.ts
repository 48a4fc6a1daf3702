/** A browser has no widget and no status notification. */
export async function drawGlances(): Promise<void> {}
