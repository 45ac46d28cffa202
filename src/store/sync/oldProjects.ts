import {ARCHIVED_ENTITIES, type Entity, type Expense, type Page} from '@leadline/domain';
import chunk from 'lodash/chunk';
import {pageCall, Unreachable, type Api} from '../../services/api';
import type {Context} from '../context';
import {projectsLoaded, tableChanged} from '../slices/cache';
import {LONGEST_TIMEOUT_MS} from './exchange';
import {bodyOf} from './pull';

const PAGES_PER_REQUEST = 25;

// A commit rewrites most of the cache, so on a fast link one commit covers many requests.
const COMMIT_INTERVAL_MS = 2000;

interface ProjectQuery {
  entity: Entity;
  projectId: string;
  since?: string;
}

interface QueryResult {
  query: ProjectQuery;
  page: Page;
}

/** Every page of `entities` on `projectIds`. */
async function fetchProjectPages(api: Api, projectIds: string[], entities: readonly Entity[]) {
  const results: QueryResult[] = [];
  let queries: ProjectQuery[] = projectIds.flatMap(projectId =>
    entities.map(entity => ({entity, projectId})),
  );
  while (queries.length > 0) {
    const calls = queries.map(({entity, ...query}) => pageCall(entity, query));
    const replies = await api.batch(calls, LONGEST_TIMEOUT_MS / 4);
    const batchResults = queries.map((query, index) => {
      const page = bodyOf<Page>(replies[index]);
      if (!page) {
        throw new Unreachable(`GET /${query.entity} failed for projectId ${query.projectId}.`);
      }
      return {query, page};
    });
    results.push(...batchResults);
    queries = batchResults
      .filter(({page}) => page.more)
      .map(({query, page}) => ({...query, since: page.cursor}));
  }
  return results;
}

/** Caches the records of as many of `projectIds` as download within `COMMIT_INTERVAL_MS`. */
export async function cacheOldProjects({api, ledger, now}: Context, projectIds: string[]) {
  const deadline = now() + COMMIT_INTERVAL_MS;
  const results: QueryResult[] = [];
  const fetchedIds: string[] = [];
  for (const ids of chunk(projectIds, PAGES_PER_REQUEST / ARCHIVED_ENTITIES.length)) {
    results.push(...(await fetchProjectPages(api, ids, ARCHIVED_ENTITIES)));
    fetchedIds.push(...ids);
    if (now() >= deadline) {
      break;
    }
  }
  const tableChanges = ARCHIVED_ENTITIES.map(entity => {
    const entityResults = results.filter(({query}) => query.entity === entity);
    return tableChanged({entity, records: entityResults.flatMap(({page}) => page.records)});
  });
  await ledger.commit(...tableChanges);
  await ledger.commit(projectsLoaded(fetchedIds));
}

/** Does not cache the result, so that an export does not slow down every later launch. */
export async function fetchOldExpenses({api}: Context, projectIds: string[]): Promise<Expense[]> {
  const pages: Page[] = [];
  for (const ids of chunk(projectIds, PAGES_PER_REQUEST)) {
    const results = await fetchProjectPages(api, ids, ['expenses']);
    pages.push(...results.map(({page}) => page));
  }
  return pages.flatMap(page => page.records) as Expense[];
}
