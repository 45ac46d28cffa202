import {configureStore, createAction, type UnknownAction} from '@reduxjs/toolkit';
import {createQueue} from '../../services/concurrency';
import type {Device} from '../../services/device';
import {createStoredValue, StorageFailure} from '../../services/storage';
import type {Outbox} from '../outbox/types';
import {formsSlice, type Forms} from '../slices/forms';
import {linkSlice} from '../slices/link';
import {outboxSlice} from '../slices/outbox';
import type {Session} from '../slices/session';
import {storedReducer, type RootState, type StoredState} from '../state';
import {createCacheStorage} from './cacheStorage';
import {formsKey, outboxKey, SESSION_KEY} from './keys';

const committed = createAction<StoredState>('ledger/committed');

type Actions = UnknownAction[];

/**
 * One user's Redux store, written ahead: a change reaches storage before it reaches the screens.
 * It rejects if anything cannot be read, so that nothing unread is ever overwritten.
 */
export async function openLedger(device: Device, session: Session) {
  const userId = session.user.id;
  const cache = createCacheStorage(device, userId);
  const outbox = createStoredValue<Outbox>(device, outboxKey(userId));
  const forms = createStoredValue<Forms>(device, formsKey(userId));
  const sessionValue = createStoredValue<Session>(device, SESSION_KEY);

  const [storedCache, storedOutbox, storedForms] = await Promise.all([
    cache.read(),
    outbox.read(),
    forms.read(),
  ]);
  const initialState: StoredState = {
    session,
    cache: storedCache,
    outbox: {...outboxSlice.getInitialState(), ...storedOutbox},
    forms: {...formsSlice.getInitialState(), ...storedForms},
  };
  const store = configureStore({
    reducer: {
      stored: (state: StoredState = initialState, action: UnknownAction) =>
        committed.match(action) ? action.payload : state,
      link: linkSlice.reducer,
    },
    // These development checks walk every record on every action.
    middleware: defaults => defaults({immutableCheck: false, serializableCheck: false}),
  });

  async function write(previous: StoredState, next: StoredState) {
    if (next.session !== previous.session) {
      await sessionValue.write(next.session);
    }
    // The cache precedes the outbox, so that an accepted record is never in neither.
    if (next.cache !== previous.cache) {
      await cache.write(previous.cache, next.cache);
    }
    if (next.forms !== previous.forms) {
      await forms.write(next.forms);
    }
    // The outbox goes last, so that a save which reports failure has queued nothing.
    if (next.outbox !== previous.outbox) {
      await outbox.write(next.outbox);
    }
    if (next.cache !== previous.cache) {
      cache.clearDirtyShards();
    }
  }

  const runExclusive = createQueue();
  let isClosed = false;

  /** No other transaction runs between the call to `buildActions` and the commit of its result. */
  const transact = (buildActions: (state: RootState) => Actions | Promise<Actions>) =>
    runExclusive(async () => {
      if (isClosed) {
        throw new StorageFailure('The user has signed out.');
      }
      const previous = store.getState().stored;
      const actions = await buildActions(store.getState());
      const next = actions.reduce((state, action) => storedReducer(state, action), previous);
      await write(previous, next);
      store.dispatch(committed(next));
    });

  return {
    store,
    transact,
    commit: (...actions: Actions) => transact(() => actions),
    stored: () => store.getState().stored,
    isClosed: () => isClosed,
    /** Waits for pending transactions, and rejects later ones. */
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
