import type {Project} from '../entities/project';
import type {Timesheet} from '../entities/timesheet';
import type {Entity, RecordOf, Tables} from '../records';

/** What a rule may look up. The server answers from its database, and a device from its copy. */
export interface Facts {
  get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | undefined>;
  /** Those that exist, in any order. */
  getMany<E extends Entity>(entity: E, ids: readonly string[]): Promise<RecordOf<E>[]>;
  /** Those whose fields equal the given text, numbers and booleans. */
  find<E extends Entity>(entity: E, match: Partial<RecordOf<E>>): Promise<RecordOf<E>[]>;
  /** Whatever the letter case. */
  projectWithCode(code: string): Promise<Project | undefined>;
  timesheetsListing(reportIds: readonly string[]): Promise<Timesheet[]>;
  wasRemoved(entity: Entity, id: string): Promise<boolean>;
  hasUploaded(userId: string, key: string): Promise<boolean>;
}

/** Answers the questions about records from tables in memory. */
export function recordFacts(
  tableOf: <E extends Entity>(entity: E) => Tables[E],
): Omit<Facts, 'wasRemoved' | 'hasUploaded'> {
  const all = <E extends Entity>(entity: E) => Object.values<RecordOf<E>>(tableOf(entity));
  return {
    get: async (entity, id) => tableOf(entity)[id],
    getMany: async (entity, ids) => [...new Set(ids)].flatMap(id => tableOf(entity)[id] ?? []),
    async find(entity, match) {
      const fields = Object.keys(match) as (keyof typeof match)[];
      return all(entity).filter(record => fields.every(name => record[name] === match[name]));
    },
    projectWithCode: async code =>
      all('projects').find(project => project.code.toLowerCase() === code.toLowerCase()),
    async timesheetsListing(reportIds) {
      const wanted = new Set<string | null>(reportIds);
      return all('timesheets').filter(({entries}) => entries.some(e => wanted.has(e.reportId)));
    },
  };
}
