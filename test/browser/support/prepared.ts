import type {StartingData} from '../../../dev/prepareDatabase';

/** What the global setup makes once for a run. Workers are processes, so it travels as a variable. */
interface Prepared {
  bundleFolder: string;
  templateUrls: Record<StartingData, string>;
}

export function sharePrepared(prepared: Prepared): void {
  process.env.LEADLINE_TEST_RUN = JSON.stringify(prepared);
}

export function readPrepared(): Prepared {
  return JSON.parse(process.env.LEADLINE_TEST_RUN!);
}
