import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'poll-notices';
/** The shortest that either system allows; both may wait much longer. */
const INTERVAL_MINUTES = 15;

/** Must run while the bundle loads, since the system wakes the app without drawing a screen. */
export function defineBackgroundPoll(poll: () => Promise<void>): void {
  defineTask(TASK, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Where the system refuses background work, notices still arrive while the app is open. */
export async function setBackgroundPoll(wanted: boolean): Promise<void> {
  const change = wanted
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
  await change.catch(() => undefined);
}
