type ThrottledTask = {
  /** Runs the task after the delay, once for any number of calls in that time. */
  schedule(): void;
  /** Runs a scheduled task now. */
  flush(): void;
};

export function createThrottledTask(runTask: () => void, delayMs: number): ThrottledTask {
  let timeout: ReturnType<typeof setTimeout> | null = null;

  function flush(): void {
    if (timeout === null) return;
    clearTimeout(timeout);
    timeout = null;
    runTask();
  }

  return {
    schedule() {
      timeout ??= setTimeout(flush, delayMs);
    },
    flush,
  };
}
