import {createLauncher, selectTable, type Launcher, type Workspace} from '../../src/store';
import {createFakePhone, type FakePhone} from '../fakeDevice';
import type {Login} from './backends/types';
import type {Environment} from './environment';
import {FaultyNetwork} from './faultyNetwork';

// Constant, so that storage operations complete in the order that they started.
const STORAGE_LATENCY_MS = 4;

const STORAGE_METHODS = {
  storage: {getItem: 'read', getAllKeys: 'read', setItem: 'write', removeItem: 'write'},
  keychain: {read: 'read', write: 'write', clear: 'write'},
  files: {locate: 'read', list: 'read', keep: 'write', remove: 'write'},
};

const waitForever = () => new Promise<never>(() => {});

/** A phone that runs the real store, with storage that can fail and a process that can be killed. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  readonly phone: FakePhone;
  /** The users who have attempted a sign-in here. */
  readonly usedLogins = new Set<Login>();
  launcher: Launcher;
  clockErrorMs = 0;
  failureRates = {read: 0, write: 0};
  writesUntilKill = Infinity;
  /** A form that is still open, with the record as it was loaded. */
  openForm?: {workspace: Workspace; entity: string; record: object; signatureIds: string[]};
  private process = {isAlive: false};
  private killListeners: (() => void)[] = [];

  constructor(
    private environment: Environment,
    readonly name: string,
    readonly logins: Login[],
  ) {
    this.network = new FaultyNetwork(environment, name);
    this.phone = createFakePhone(this.network, environment.createId);
  }

  get phaseName() {
    return this.process.isAlive ? this.launcher.getPhase().name : 'killed';
  }

  get workspace(): Workspace {
    return this.launcher.getPhase().workspace;
  }

  get stored() {
    return this.workspace.store.getState().stored;
  }

  get user() {
    return this.stored.session.user;
  }

  get now(): number {
    return this.environment.clock.now + this.clockErrorMs;
  }

  /** The records of this seed, as screens show them. */
  listRecords(entity) {
    const table = selectTable(this.workspace.store.getState(), entity);
    return Object.values(table).filter(({id}) => id.startsWith(this.environment.idPrefix));
  }

  /** Starts a process unless one is running, then reads the stored state. */
  launchApp(): Promise<void> {
    if (!this.process.isAlive) {
      this.process = {isAlive: true};
      this.launcher = createLauncher(this.createProcessDevice(), () => this.now);
    }
    return this.launcher.start();
  }

  killApp(): void {
    this.process.isAlive = false;
    this.killListeners.splice(0).forEach(listener => listener());
    this.writesUntilKill = Infinity;
    this.phone.temporary.clear();
    // Only cancels timers: the killed process can no longer reach storage or the network.
    void this.launcher.stop();
  }

  signIn(login: Login): Promise<void> {
    this.usedLogins.add(login);
    return this.launcher.signIn({email: login.email, password: login.password});
  }

  /** Resolves early if the process is killed, because `operation` then never settles. */
  runUnlessKilled(operation: () => Promise<unknown>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.killListeners.push(() => resolve(undefined));
      operation().then(resolve, reject);
    });
  }

  clearFaults(): void {
    this.failureRates = {read: 0, write: 0};
    this.writesUntilKill = Infinity;
    this.network.faultRate = 0;
    this.phone.setConnected(true);
  }

  private createProcessDevice() {
    const {process} = this;
    const device = {...this.phone.device};
    const wrapMethod = (service: string, method: string, beforeCall?: () => Promise<void>) => {
      const originalMethod = device[service][method];
      const callWhileAlive = async (...parameters) => {
        await beforeCall?.();
        return process.isAlive ? originalMethod(...parameters) : waitForever();
      };
      device[service] = {...device[service], [method]: callWhileAlive};
    };

    for (const [service, methods] of Object.entries(STORAGE_METHODS)) {
      for (const [method, access] of Object.entries(methods)) {
        wrapMethod(service, method, async () => {
          await this.environment.clock.sleep(STORAGE_LATENCY_MS);
          if (process.isAlive) {
            this.injectStorageFault(access, `${this.name} ${service}.${method}`);
          }
        });
      }
    }
    wrapMethod('network', 'fetch');
    wrapMethod('transfers', 'upload');
    wrapMethod('transfers', 'download');
    return device;
  }

  private injectStorageFault(access: string, detail: string): void {
    const {random, logEvent} = this.environment;
    if (access === 'write' && this.writesUntilKill-- === 0) {
      logEvent('fault/killed_between_writes', detail);
      this.killApp();
    } else if (random.nextBoolean(this.failureRates[access])) {
      logEvent(`fault/failed_${access}`, detail);
      throw new Error(`Injected ${access} failure: ${detail}`);
    }
  }
}
