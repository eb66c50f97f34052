interface RunningTask {
  meetingId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** Background work on meetings. Deletion and sign-out cancel it. */
export class MeetingTasks {
  private readonly tasks = new Map<string, RunningTask>();

  /** Starts `execute`, unless the meeting has a running task called `name`, which it then joins. */
  runTask(
    meetingId: string,
    name: string,
    execute: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const key = `${meetingId}/${name}`;
    const runningTask = this.tasks.get(key);
    if (runningTask) return runningTask.completion;

    const controller = new AbortController();
    // Deferred, so that the task is registered before any action that it dispatches is observed.
    const completion = Promise.resolve(controller.signal)
      .then(execute)
      .finally(() => {
        if (!controller.signal.aborted) this.tasks.delete(key);
      });
    this.tasks.set(key, { meetingId, controller, completion });
    return completion;
  }

  cancelMeetingTasks(meetingId: string): void {
    this.cancelTasks((task) => task.meetingId === meetingId);
  }

  cancelAllTasks(): void {
    this.cancelTasks(() => true);
  }

  private cancelTasks(shouldCancel: (task: RunningTask) => boolean): void {
    for (const [key, task] of this.tasks) {
      if (!shouldCancel(task)) continue;
      this.tasks.delete(key);
      task.controller.abort();
    }
  }
}
