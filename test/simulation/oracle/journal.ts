import type {BatchCall, BatchReply} from '@leadline/domain';

/** Every edit appends a unique marker to this field, so a record's text lists the edits it holds. */
export const TEXT_FIELDS = {
  users: 'name',
  projects: 'location',
  reports: 'workSummary',
  expenses: 'description',
  'card-applications': 'justification',
  timesheets: 'workSummary',
};

/** One user on one device. */
export interface Author {
  deviceName: string;
  userId: string;
}

/** A save as the user experienced it. A signature counts as a save of its timesheet. */
export interface Save extends Author {
  kind: 'content' | 'decision' | 'signature' | 'deletion';
  entity: string;
  id: string;
  /** The record on screen when the user acted. */
  displayedRecord?: object;
  fields: object;
  /** The text markers, receipt keys or signature id that this save added. */
  markers: string[];
  isConfirmed: boolean;
}

/** A notice, or a stopped outbox item, that the app showed to a user. */
interface ShownProblem extends Author {
  kind: 'lost' | 'replaced' | 'missing' | 'stopped';
  entity: string;
  id: string;
  code?: string;
  /** The JSON from which the user could recover their work. */
  content: string;
  /** It can only concern saves with a lower index. */
  saveCount: number;
}

export const isSameAuthor = (a: Author, b: Author) =>
  a.deviceName === b.deviceName && a.userId === b.userId;

/** What users did and saw, and what crossed the network. It runs none of the store's logic. */
export class Journal {
  readonly saves: Save[] = [];
  readonly problems: ShownProblem[] = [];
  /** Ids for which a DELETE found no record. */
  readonly absentIds = new Set<string>();
  /** Keys of the files that the server has received. */
  readonly uploadedKeys = new Set<string>();
  /** The responses to each write, by idempotency key, including those that were lost. */
  private writes = new Map<string, {id: string; replies: BatchReply[]}>();

  listSaves(id: string): Save[] {
    return this.saves.filter(save => save.id === id);
  }

  /** `source` is a notice or an outbox item. */
  addProblem(author: Author, source, {isContentShown = true} = {}): void {
    const {kind = 'stopped', entity, record, signedCopy, reason = source.refusal} = source;
    this.problems.push({
      ...author,
      kind,
      entity,
      id: record.timesheetId ?? record.id,
      code: reason?.code,
      content: isContentShown ? JSON.stringify([record, signedCopy]) : '',
      saveCount: this.saves.length,
    });
  }

  /** Returns the name of the outcome. */
  addResponse(call: BatchCall, reply: BatchReply): string {
    const id = call.body?.timesheetId ?? call.path.split('/')[2];
    if (call.method === 'DELETE') {
      if (reply.status === 404) {
        this.absentIds.add(id);
      }
      return reply.body?.code ?? 'deletion_accepted';
    }
    const write = this.writes.get(call.idempotencyKey) ?? {id, replies: []};
    const isReplay = write.replies.some(({status}) => status === 200);
    write.replies.push(reply);
    this.writes.set(call.idempotencyKey, write);
    if (reply.status !== 200) {
      return reply.body.code;
    }
    return isReplay ? 'replayed' : 'accepted';
  }

  /**
   * The stored results of writes to `id` that another delivery of the same write was denied. The
   * server checks access before replay, so the device may never learn that these were committed.
   */
  listUnacknowledgedWrites(id: string) {
    const isDenied = ({status}: BatchReply) => [403, 404, 422, 424].includes(status);
    return [...this.writes.values()]
      .filter(write => write.id === id && write.replies.some(isDenied))
      .flatMap(write => write.replies.filter(({status}) => status === 200))
      .map(reply => reply.body);
  }
}
