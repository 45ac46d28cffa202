export {expect} from '@playwright/test';
export {LOGINS} from '../../../dev/logins';
export {drawReceipt} from '../../../dev/sample/drawReceipt';
export {dateDaysAgo} from '../../../dev/sample/story';
export type {Api} from './api';
export {test} from './fixtures';
export type {Phone} from './phone';
export {readPdf} from './readPdf';
export type {TestServer} from './server';
