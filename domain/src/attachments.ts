import type {AnyRecord} from './records';

/** The keys of the files that a record refers to. */
export function mediaKeysOf(record: AnyRecord): string[] {
  if ('receiptKeys' in record) {
    return record.receiptKeys;
  }
  if ('imageKey' in record) {
    return [record.imageKey];
  }
  return 'pdfKey' in record && record.pdfKey ? [record.pdfKey] : [];
}
