type TaskQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs its tasks one at a time, in order. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
