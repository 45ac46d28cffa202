export {isPartKey} from './jsonStorage';
export {orStorageFailure, StorageFailure, storedValue} from './storedValue';
