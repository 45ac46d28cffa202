import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {bundleApp} from '../../../dev/bundledApp';
import {createThrowawayDatabase, type ThrowawayDatabase} from '../../../dev/localDatabase';
import {prepareDatabase, type StartingData} from '../../../dev/prepareDatabase';
import {SAMPLE_FIRM} from '../../../dev/sample/firm';
import {sharePrepared} from './prepared';

/** Bundles the app and fills the databases that each test copies. Returns the teardown. */
export default async function globalSetup() {
  const bundleFolder = await mkdtemp(path.join(tmpdir(), 'leadline-bundle-'));
  const templates: ThrowawayDatabase[] = [];

  async function makeTemplate(data: StartingData) {
    const template = await createThrowawayDatabase();
    templates.push(template);
    await prepareDatabase(template.url, data, SAMPLE_FIRM);
    return template.url;
  }

  async function tearDown() {
    await Promise.all(templates.map(template => template.drop()));
    await rm(bundleFolder, {recursive: true});
  }

  try {
    const templateUrls = {
      empty: await makeTemplate('empty'),
      logins: await makeTemplate('logins'),
      sample: await makeTemplate('sample'),
    };
    await bundleApp(bundleFolder);
    sharePrepared({bundleFolder, templateUrls});
    return tearDown;
  } catch (error) {
    await tearDown();
    throw error;
  }
}
