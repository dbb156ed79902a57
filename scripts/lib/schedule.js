/** @typedef {{ readonly name: string, readonly needs?: ReadonlyArray<string> }} Task */

/**
 * Starts each task, in list order, once the tasks that it needs have succeeded and a slot is free.
 * A need that is not in `tasks` counts as met.
 * @template {Task} Item
 * @param {ReadonlyArray<Item>} tasks
 * @param {number} maxConcurrency
 * @param {(task: Item) => Promise<boolean>} runTask Resolves to whether the task succeeded.
 * @returns {Promise<Array<Item>>} The tasks that did not run, because a need failed.
 */
export async function runTasks(tasks, maxConcurrency, runTask) {
  const waiting = new Set(tasks);
  const unmetNames = new Set(tasks.map(({ name }) => name));
  /** @type {Set<Promise<void>>} */
  const running = new Set();

  for (;;) {
    const ready = [...waiting].filter(({ needs }) => !needs?.some((name) => unmetNames.has(name)));
    for (const task of ready.slice(0, maxConcurrency - running.size)) {
      waiting.delete(task);
      const completion = runTask(task).then((hasSucceeded) => {
        if (hasSucceeded) unmetNames.delete(task.name);
        running.delete(completion);
      });
      running.add(completion);
    }
    if (running.size === 0) return [...waiting];
    await Promise.race(running);
  }
}
