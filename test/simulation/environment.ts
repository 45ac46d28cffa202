import type {Backend} from './backends/types';
import type {Journal} from './oracle/journal';
import type {Random} from './random';
import type {VirtualClock} from './virtualClock';

/** What the devices and actions of one seed share. */
export interface Environment {
  random: Random;
  clock: VirtualClock;
  backend: Backend;
  journal: Journal;
  /** Starts every id that this seed creates. */
  idPrefix: string;
  createId(): string;
  /** Counts `event`, such as `fault/lost_reply`, and appends it to the trace. */
  logEvent(event: string, detail?: string): void;
}
