// What tools that run the server in their own process, or fill its database, may use.
export {hashPassword} from './accounts/passwordCheck';
export {setPassword} from './accounts/passwords';
export {addRoutes, createApp} from './app';
export {connect, type Database} from './database/connect';
export {migrate} from './database/migrate';
export {storeFile} from './media/files';
export {inspectFile} from './media/inspect';
export {startServer} from './server';
export {parseSettings} from './settings';
export {withLedger, type Ledger} from './writing/ledger';
export {applyWrite} from './writing/write';
