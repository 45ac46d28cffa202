export type Fault =
  /** The request never arrives. */
  | 'no_connection'
  /** The server does the work, and its reply never arrives. */
  | 'lost_reply'
  /** Nothing happens until the caller aborts. */
  | 'silence'
  /** A Wi-Fi sign-in page answers with 200 and HTML. */
  | 'captive_portal'
  /** A PUT, alone or in a batch, gets 409 with the stored record. */
  | 'conflict'
  /** The whole request gets this status, such as 503 or 429. */
  | number;

export interface FaultScope {
  /** How many requests it strikes. Without this, every one until the API is healed. */
  times?: number;
  /** The start of a call such as `PUT /reports`. A batch is struck if any of its calls match. */
  on?: string;
}

export interface CallLine {
  method: string;
  path: string;
}

export class Faults {
  delayMs = 0;
  private waiting: ({fault: Fault} & Required<FaultScope>)[] = [];

  add(fault: Fault, {times = Infinity, on = ''}: FaultScope = {}): void {
    this.waiting.push({fault, times, on});
  }

  clear(): void {
    this.delayMs = 0;
    this.waiting = [];
  }

  takeConflict(call: CallLine): boolean {
    return !!this.take([call], fault => fault === 'conflict');
  }

  takeNetworkFault(calls: CallLine[]): Fault | undefined {
    return this.take(calls, fault => fault !== 'conflict');
  }

  private take(calls: CallLine[], isWanted: (fault: Fault) => boolean) {
    const due = this.waiting.find(
      ({fault, times, on}) =>
        times > 0 &&
        isWanted(fault) &&
        calls.some(({method, path}) => `${method} ${path}`.startsWith(on)),
    );
    if (due) {
      due.times -= 1;
    }
    return due?.fault;
  }
}
