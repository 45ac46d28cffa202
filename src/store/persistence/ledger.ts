import {configureStore, createAction, type UnknownAction} from '@reduxjs/toolkit';
import {createQueue} from '../../services/concurrency';
import type {Device} from '../../services/device';
import {StorageFailure, storedValue} from '../../services/storage';
import type {Outbox} from '../outbox/types';
import {formsSlice, type Forms} from '../slices/forms';
import {linkSlice} from '../slices/link';
import {outboxSlice} from '../slices/outbox';
import type {Session} from '../slices/session';
import {storedReducer, type RootState, type StoredState} from '../state';
import {cacheStorage} from './cacheStorage';
import {formsKey, outboxKey, SESSION_KEY} from './keys';

const committed = createAction<StoredState>('ledger/committed');

type Actions = UnknownAction[];

/**
 * One user's Redux store, written ahead: a change reaches storage before it reaches the screens.
 * It rejects if anything cannot be read, so that nothing unread is ever overwritten.
 */
export async function openLedger(device: Device, session: Session) {
  const userId = session.user.id;
  const cache = cacheStorage(device, userId);
  const outbox = storedValue<Outbox>(device, outboxKey(userId));
  const forms = storedValue<Forms>(device, formsKey(userId));
  const sessionValue = storedValue<Session>(device, SESSION_KEY);

  const [cached, queued, typed] = await Promise.all([cache.read(), outbox.read(), forms.read()]);
  const opened: StoredState = {
    session,
    cache: cached,
    outbox: {...outboxSlice.getInitialState(), ...queued},
    forms: {...formsSlice.getInitialState(), ...typed},
  };
  const store = configureStore({
    reducer: {
      stored: (state: StoredState = opened, action: UnknownAction) =>
        committed.match(action) ? action.payload : state,
      link: linkSlice.reducer,
    },
    // These development checks walk every record on every action.
    middleware: defaults => defaults({immutableCheck: false, serializableCheck: false}),
  });

  async function write(before: StoredState, after: StoredState) {
    if (after.session !== before.session) {
      await sessionValue.write(after.session);
    }
    // The cache precedes the outbox, so that an accepted record is never in neither.
    if (after.cache !== before.cache) {
      await cache.write(before.cache, after.cache);
    }
    if (after.forms !== before.forms) {
      await forms.write(after.forms);
    }
    // The outbox goes last, so that a save which reports failure has queued nothing.
    if (after.outbox !== before.outbox) {
      await outbox.write(after.outbox);
    }
    if (after.cache !== before.cache) {
      cache.settle();
    }
  }

  const inTurn = createQueue();
  let isClosed = false;

  /** Nothing else changes the stored state between `decide` reading it and its actions landing. */
  const transact = (decide: (state: RootState) => Actions | Promise<Actions>) =>
    inTurn(async () => {
      if (isClosed) {
        throw new StorageFailure('The user has signed out.');
      }
      const before = store.getState().stored;
      const actions = await decide(store.getState());
      const after = actions.reduce((state, action) => storedReducer(state, action), before);
      await write(before, after);
      store.dispatch(committed(after));
    });

  return {
    store,
    transact,
    commit: (...actions: Actions) => transact(() => actions),
    stored: () => store.getState().stored,
    isClosed: () => isClosed,
    /** Lets what is under way finish, and refuses everything after it. */
    close: () =>
      inTurn(async () => {
        isClosed = true;
      }),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
