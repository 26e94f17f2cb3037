export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const defined = new Map<string, () => Promise<number>>();
const registered = new Set<string>();

export const scheduler = {
  /** Runs what the app scheduled, as the system would, and gives the results. */
  wake: () => Promise.all([...registered].map((name) => defined.get(name)?.())),
};

export function defineTask(name: string, task: () => Promise<number>) {
  defined.set(name, task);
}

export async function registerTaskAsync(name: string) {
  registered.add(name);
}
