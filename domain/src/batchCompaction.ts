import type {BatchCall, BatchReply} from './api';

// A sync would download each record that it writes twice: in the write's reply and in the page that
// follows. A compact batch sends neither copy, and `expandReplies` restores both without loss.

type Fields = Record<string, unknown>;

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

/** Returns a function that must be called with the reply to each of `calls`, in order. */
export function createReplyCompactor(calls: BatchCall[]) {
  const writesById = new Map<unknown, {record: Fields; replyIndex: number}>();
  let replyCount = 0;

  function compactPageRecord(record: Fields): Fields | number {
    const write = writesById.get(record.id);
    return write && isEqualRecord(write.record, record) ? write.replyIndex : record;
  }

  return function compactReply({status, body}: BatchReply): BatchReply {
    const replyIndex = replyCount++;
    const call = calls[replyIndex];
    if (isPage(body)) {
      const records = body.records.filter(isObject).map(compactPageRecord);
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
  const expandPageRecord = (record: unknown) =>
    typeof record === 'number' ? replies[record]?.body : record;

  function expandBody({body, unchangedFields}: BatchReply, requestBody: unknown): unknown {
    if (isPage(body)) {
      return {...body, records: body.records.map(expandPageRecord)};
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
