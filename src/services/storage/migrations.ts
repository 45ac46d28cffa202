import type {MigrationManifest} from 'redux-persist';

/** Raise it, and add a migration under the new number, whenever a stored shape changes. */
export const FORMAT_VERSION = 1;

export const migrations: MigrationManifest = {};
