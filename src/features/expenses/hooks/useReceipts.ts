import {Limits, RECEIPT_IMAGE} from '@leadline/domain';
import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FileUri} from '../../../services/device';
import {useDevice} from '../../../shared/hooks/useDevice';
import {failureText} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import type {ExpenseForm} from '../formValues';

export type Receipts = ReturnType<typeof useReceipts>;

type AttachResult = 'attached' | 'duplicate' | 'undecodable';

/** Resizes and stores photos, and maintains the form's `receiptKeys`. */
export function useReceipts(form: ExpenseForm) {
  const {t} = useTranslation('expenses');
  const {photos, files} = useDevice();
  const {keepFile, releaseFiles} = useWorkspace();
  const receiptKeys = useWatch({control: form.control, name: 'receiptKeys'});
  const [isProcessing, setIsProcessing] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const addedKeys = useRef<string[]>([]);

  function setReceiptKeys(keys: string[]) {
    form.setValue('receiptKeys', keys, {shouldDirty: true});
    form.clearErrors('receiptKeys');
  }

  async function attachPhoto(originalUri: FileUri): Promise<AttachResult> {
    const resizedUri = await photos.resize(originalUri, RECEIPT_IMAGE).catch(() => null);
    await files.discardTemporary(originalUri);
    if (!resizedUri) {
      return 'undecodable';
    }
    const key = await keepFile(resizedUri, 'jpg');
    addedKeys.current.push(key);
    const currentKeys = form.getValues('receiptKeys');
    if (currentKeys.includes(key)) {
      return 'duplicate';
    }
    setReceiptKeys([...currentKeys, key]);
    return 'attached';
  }

  function describeResults(results: AttachResult[]): string | undefined {
    const undecodableCount = results.filter(result => result === 'undecodable').length;
    if (undecodableCount > 0) {
      return t('receipts.unreadable', {count: undecodableCount});
    }
    return results.includes('duplicate') ? t('receipts.alreadyAttached') : undefined;
  }

  /** Never rejects: an error from `getPhotos` or from storage is reported in `errorText`. */
  async function addPhotos(getPhotos: () => Promise<FileUri[]>) {
    setErrorText(undefined);
    setIsProcessing(true);
    try {
      const results: AttachResult[] = [];
      // Sequential, because each decoded 12-megapixel photo takes about 50 MB of memory.
      for (const uri of await getPhotos()) {
        results.push(await attachPhoto(uri));
      }
      setErrorText(describeResults(results));
    } catch (error) {
      setErrorText(failureText(error));
    } finally {
      setIsProcessing(false);
    }
  }

  function removeReceipt(removedKey: string) {
    setErrorText(undefined);
    setReceiptKeys(form.getValues('receiptKeys').filter(key => key !== removedKey));
  }

  return {
    receiptKeys,
    isFull: receiptKeys.length >= Limits.receipts,
    isProcessing,
    errorText,
    addPhotos,
    pickPhotos: () => addPhotos(() => photos.pick(Limits.receipts - receiptKeys.length)),
    removeReceipt,
    releaseAddedFiles: () => releaseFiles(addedKeys.current),
  };
}
