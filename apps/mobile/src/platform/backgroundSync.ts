import NetInfo from "@react-native-community/netinfo";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK = "deulpan.sync";
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call at module scope: the system may start the app for this task alone, with no screen. */
export function defineBackgroundSync(run: () => Promise<void>): void {
  TaskManager.defineTask(TASK, async () => {
    try {
      // The link may have changed while the app slept.
      await NetInfo.refresh();
      await run();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export async function scheduleBackgroundSync(): Promise<void> {
  await BackgroundTask.registerTaskAsync(TASK, {
    minimumInterval: SHORTEST_INTERVAL_MINUTES,
  });
}
