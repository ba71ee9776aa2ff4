/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles a failure; later tasks must still run.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves when the tasks added so far have settled. */
  waitForTasks(): Promise<unknown> {
    return this.lastTask;
  }
}
