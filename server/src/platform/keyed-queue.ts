/** Returns a function that runs tasks with the same `key` serially, in the order of its calls. */
export function createKeyedQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();

  return <Result>(key: string, runTask: () => Promise<Result>): Promise<Result> => {
    const task = lastTasks.get(key)?.then(runTask, runTask) ?? runTask();
    const removeIfLast = () => lastTasks.get(key) === task && lastTasks.delete(key);
    lastTasks.set(key, task);
    task.then(removeIfLast, removeIfLast);
    return task;
  };
}
