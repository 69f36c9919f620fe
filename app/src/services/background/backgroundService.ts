export interface BackgroundTasks {
  /** The system decides when: at most every 15 minutes, and on iOS possibly never. */
  runPeriodicTask(): Promise<void>;
  /** Called when the foreground service starts. `serviceStopped` resolves when it is stopped. */
  runForegroundTask(serviceStopped: Promise<void>): Promise<void>;
}

/** Keeps the app running behind a permanent notification. */
export interface ForegroundService {
  /** Updates the text if the service is running. Does nothing while the system forbids a start. */
  startService(text: { title: string; body: string }): Promise<void>;
  stopService(): Promise<void>;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

export interface BackgroundService {
  /** Must be called once, while the entry point is evaluated. */
  registerTasks(tasks: BackgroundTasks): void;
  /** Null on iOS, which has no equivalent. */
  foregroundService: ForegroundService | null;
}
