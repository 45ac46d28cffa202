import type {Login} from '../backends/types';
import type {Environment} from '../environment';
import type {SimulatedDevice} from '../simulatedDevice';

export interface Scenario extends Environment {
  devices: SimulatedDevice[];
  /** The users of `devices`, with the roles that they start in. */
  staff: (Login & {role: string})[];
  /** Users who write directly to the backend and whose accounts never change. */
  office: {managerId: string; adminId: string};
}

export interface Action {
  name: string;
  weight: number;
  /** The phases in which a device can perform it. The default is `signedIn` alone. */
  phases?: string[];
  /** What the action can apply to on `device`. An empty list rules the device out. */
  listTargets?(device: SimulatedDevice): unknown[];
  run(scenario: Scenario, device: SimulatedDevice, target): Promise<unknown> | void;
}

export const ALL_PHASES = ['signedIn', 'signedOut', 'unreadable', 'killed'];
