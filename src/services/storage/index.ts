export {isPartKey} from './jsonStorage';
export {createStoredValue, orStorageFailure, StorageFailure} from './storedValue';
