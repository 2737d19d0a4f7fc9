export interface FailedCall {
  method: string;
  /** The path template, such as `/companies/{symbol}`, which holds no user input. */
  route: string;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  recordFailedCall(call: FailedCall): void;
}
