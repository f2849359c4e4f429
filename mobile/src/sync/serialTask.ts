/** Runs a task without overlap. Any number of requests during a run cause one more run. */
export class SerialTask {
  private isRunning = false;
  private isRequested = false;

  constructor(private readonly task: () => Promise<void>) {}

  request(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.runTask();
  }

  private async runTask(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      // A failed run is repeated by the next request.
      await this.task().catch(() => undefined);
    }
    this.isRunning = false;
  }
}
