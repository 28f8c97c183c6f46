/** Runs asynchronous tasks one at a time, in the order added, so that each sees the result of the one before. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  addTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles a rejection through `result`; later tasks run regardless.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
