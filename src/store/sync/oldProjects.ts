import {ARCHIVED_ENTITIES, type Entity, type Page} from '@leadline/domain';
import {pageCall, Unreachable} from '../../services/api';
import type {Context} from '../context';
import {projectsLoaded, tableChanged} from '../slices/cache';
import {LONGEST_TIMEOUT_MS} from './exchange';
import {bodyOf} from './pull';

export const PROJECTS_PER_BATCH = 5;

interface Wanted {
  entity: Entity;
  projectId: string;
  since?: string;
}

/** Fetches every record of a few projects that closed before the horizon. */
export async function fetchOldProjects({api, ledger}: Context, projectIds: string[]) {
  let wanted: Wanted[] = projectIds.flatMap(projectId =>
    ARCHIVED_ENTITIES.map(entity => ({entity, projectId})),
  );
  while (wanted.length > 0) {
    const calls = wanted.map(({entity, ...query}) => pageCall(entity, query));
    const replies = await api.batch(calls, LONGEST_TIMEOUT_MS / 4);
    const answered = wanted.map((want, index) => {
      const page = bodyOf<Page>(replies[index]);
      if (!page) {
        throw new Unreachable('A page of an old project did not come.');
      }
      return {want, page};
    });
    await ledger.commit(
      ...answered.map(({want, page}) => tableChanged({entity: want.entity, records: page.records})),
    );
    wanted = answered.flatMap(({want, page}) => (page.more ? {...want, since: page.cursor} : []));
  }
  await ledger.commit(projectsLoaded(projectIds));
}
