import type { Logger } from 'pino';

/** Work that continues after its request has been answered. Shutdown waits for it; a crash loses it. */
export interface BackgroundTasks {
  startTask(taskName: string, task: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const activeTasks = new Set<Promise<unknown>>();
  return {
    startTask(taskName, task) {
      const activeTask: Promise<unknown> = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'Background task failed'))
        .finally(() => activeTasks.delete(activeTask));
      activeTasks.add(activeTask);
    },
    async waitUntilIdle() {
      while (activeTasks.size > 0) await Promise.all(activeTasks);
    },
  };
}
