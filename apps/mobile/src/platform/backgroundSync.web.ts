// A closed page runs nothing, and an open one has the outbox's own timers.
export function defineBackgroundSync(): void {}

export async function scheduleBackgroundSync(): Promise<void> {}
