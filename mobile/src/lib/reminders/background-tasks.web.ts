/** A page runs nothing once it is closed. */
export async function registerBackgroundTasks(): Promise<void> {}
