import {setImmediate} from 'node:timers/promises';
import {createLauncher, selectTable, type Launcher} from '../../src/store';
import type {FakePhone} from '../fakeDevice';

const launchers: Launcher[] = [];

afterEach(() => Promise.all(launchers.splice(0).map(launcher => launcher.stop())));

/** Lets everything finish that waits on no timer. */
export async function settle() {
  for (let turn = 0; turn < 10; turn++) {
    await setImmediate();
  }
}

/** The store without its screens, on a phone as it is. */
export async function launchStore(phone: FakePhone, now?: () => number) {
  const launcher = createLauncher(phone.device, now);
  launchers.push(launcher);
  await launcher.start();
  return {
    launcher,
    phone,
    get workspace() {
      return launcher.getPhase().workspace;
    },
    get state() {
      return this.workspace.store.getState();
    },
    get outbox() {
      return this.state.stored.outbox;
    },
    table(entity) {
      return selectTable(this.state, entity);
    },
  };
}

export async function signedInStore(phone: FakePhone, {email, password}, now?: () => number) {
  const app = await launchStore(phone, now);
  await app.launcher.signIn({email, password});
  await app.workspace.syncNow();
  return app;
}
