import type {BatchCall, BatchReply} from './api';

// A sync would download each record that it writes twice: in the write's reply and in the page that
// follows. A compact batch sends neither copy. It sends a page's other records as columns, which
// compress better than objects. `expandReplies` restores the replies without loss.

type Fields = Record<string, unknown>;

/** Consecutive records that have the same fields, as one array of values for each field. */
type Columns = Record<string, unknown[]>;

/** A number stands for the record in the write reply at that index. */
type PageSegment = Columns | number;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

const isPage = (body: unknown): body is {records: unknown[]} =>
  isObject(body) && Array.isArray(body.records);

const hasEqualField = (left: Fields, right: Fields, name: string) =>
  JSON.stringify(left[name]) === JSON.stringify(right[name]);

const isEqualRecord = (left: Fields, right: Fields) =>
  Object.keys({...left, ...right}).every(name => hasEqualField(left, right, name));

function omitUnchangedFields(record: Fields, requestBody: Fields) {
  const body: Fields = {};
  const unchangedFields: string[] = [];
  for (const name of Object.keys(record)) {
    if (name in requestBody && hasEqualField(record, requestBody, name)) {
      unchangedFields.push(name);
    } else {
      body[name] = record[name];
    }
  }
  return {body, unchangedFields};
}

function hasSameFields(columns: Columns, record: Fields): boolean {
  const names = Object.keys(record);
  return names.length === Object.keys(columns).length && names.every(name => name in columns);
}

function appendRecord(segments: PageSegment[], record: Fields): void {
  const lastSegment = segments[segments.length - 1];
  const names = Object.keys(record);
  if (typeof lastSegment === 'object' && hasSameFields(lastSegment, record)) {
    names.forEach(name => lastSegment[name]?.push(record[name]));
  } else {
    segments.push(Object.fromEntries(names.map(name => [name, [record[name]]])));
  }
}

function expandColumns(columns: Columns): Fields[] {
  const records: Fields[] = [];
  for (const [name, values] of Object.entries(columns)) {
    values.forEach((value, index) => {
      records[index] ??= {};
      records[index][name] = value;
    });
  }
  return records;
}

/** Returns a function that must be called with the reply to each of `calls`, in order. */
export function createReplyCompactor(calls: BatchCall[]) {
  const writesById = new Map<unknown, {record: Fields; replyIndex: number}>();
  let replyCount = 0;

  function compactRecords(records: Fields[]): PageSegment[] {
    const segments: PageSegment[] = [];
    for (const record of records) {
      const write = writesById.get(record.id);
      if (write && isEqualRecord(write.record, record)) {
        segments.push(write.replyIndex);
      } else {
        appendRecord(segments, record);
      }
    }
    return segments;
  }

  return function compactReply({status, body}: BatchReply): BatchReply {
    const replyIndex = replyCount++;
    const call = calls[replyIndex];
    if (isPage(body)) {
      const records = compactRecords(body.records.filter(isObject));
      return {status, body: {...body, records}};
    }
    if (status === 200 && call?.method === 'PUT' && isObject(call.body) && isObject(body)) {
      writesById.set(body.id, {record: body, replyIndex});
      return {status, ...omitUnchangedFields(body, call.body)};
    }
    return {status, body};
  };
}

/** The replies as a batch without `compact` would have returned them. */
export function expandReplies(calls: BatchCall[], compactReplies: BatchReply[]): BatchReply[] {
  const replies: BatchReply[] = [];
  const expandSegment = (segment: unknown) =>
    typeof segment === 'number' ? [replies[segment]?.body] : expandColumns(segment as Columns);

  function expandBody({body, unchangedFields}: BatchReply, requestBody: unknown): unknown {
    if (isPage(body)) {
      return {...body, records: body.records.flatMap(expandSegment)};
    }
    if (unchangedFields && isObject(body) && isObject(requestBody)) {
      const unchangedEntries = unchangedFields.map(name => [name, requestBody[name]]);
      return {...body, ...Object.fromEntries(unchangedEntries)};
    }
    return body;
  }

  compactReplies.forEach((reply, index) => {
    replies.push({status: reply.status, body: expandBody(reply, calls[index]?.body)});
  });
  return replies;
}
