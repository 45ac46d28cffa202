import range from 'lodash/range';
import {listMissingEvents, MIN_SEEDS_FOR_COVERAGE} from './coverage';
import {runSeeds} from './runSeeds';

jest.setTimeout(300_000);

describe('on the fake API', () => {
  let summary;

  beforeAll(async () => {
    summary = await runSeeds({seeds: range(1, MIN_SEEDS_FOR_COVERAGE + 1)});
  });

  test('every seed keeps the invariants', () => {
    expect(summary).toMatchObject({seedCount: MIN_SEEDS_FOR_COVERAGE, failures: []});
  });

  test('every action, fault and outcome occurs', () => {
    expect(listMissingEvents(summary.eventCounts)).toEqual([]);
  });

  test('a seed gives the same events when it is replayed', async () => {
    const results = [];
    await runSeeds({seeds: [1, 2, 1], onResult: result => results.push(result)});
    expect(results[2]).toEqual(results[0]);
  });
});

test('on the real server, every seed keeps the invariants', async () => {
  const summary = await runSeeds({seeds: [1, 2, 3], useRealServer: true});
  expect(summary).toMatchObject({seedCount: 3, failures: []});
});
