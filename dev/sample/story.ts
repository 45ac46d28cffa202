import {randomUUID} from 'node:crypto';
import type {RecordOf, WritableEntity} from '@leadline/domain';
import {format} from 'date-fns/format';
import {subDays} from 'date-fns/subDays';
import type {Person} from '../logins';

/** The server's write path, as one person at one moment. */
export interface Writer {
  put<E extends WritableEntity>(entity: E, id: string, body: object): Promise<RecordOf<E>>;
  upload(file: Buffer): Promise<string>;
}

/** Who acts, how many days ago, and at what time of that day. */
export type Moment = [by: Person, daysAgo: number, time: string];

type Fields = Record<string, unknown>;

export const dateDaysAgo = (days: number) => format(subDays(new Date(), days), 'yyyy-MM-dd');

/** One record through time. */
export class Thread<E extends WritableEntity> {
  readonly id = randomUUID();
  /** As the server last stored it, while the story plays. */
  latest?: RecordOf<E>;

  constructor(
    private readonly story: Story,
    private readonly entity: E,
  ) {}

  /** Plans a change. Fields that need an upload or an earlier step come from a function. */
  write(moment: Moment, change: Fields | ((writer: Writer) => Promise<Fields>)): this {
    this.story.plan(moment, async writer => {
      const fields = typeof change === 'function' ? await change(writer) : change;
      const {version: baseVersion, updatedAt, ...unchanged}: Fields = {...this.latest};
      this.latest = await writer.put(this.entity, this.id, {...unchanged, ...fields, baseVersion});
    });
    return this;
  }
}

/** Steps are planned subject by subject and played in time order, so that history reads true. */
export class Story {
  private readonly steps: {by: Person; at: Date; act(writer: Writer): Promise<void>}[] = [];

  thread<E extends WritableEntity>(entity: E): Thread<E> {
    return new Thread(this, entity);
  }

  plan([by, daysAgo, time]: Moment, act: (writer: Writer) => Promise<void>): void {
    this.steps.push({by, at: new Date(`${dateDaysAgo(daysAgo)}T${time}`), act});
  }

  async play(writerFor: (by: Person, at: Date) => Writer): Promise<void> {
    for (const {by, at, act} of this.steps.toSorted((a, b) => a.at.getTime() - b.at.getTime())) {
      await act(writerFor(by, at));
    }
  }
}
