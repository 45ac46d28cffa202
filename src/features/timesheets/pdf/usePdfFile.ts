import {useCallback, useEffect, useState} from 'react';
import type {FileUri} from '../../../services/device';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useLoaded, type Loaded} from '../../../shared/hooks/useLoaded';
import {useWorkspace, type SignedCopy} from '../../../store';
import {attachFinalPdf} from './finalPdf';
import {printSignedCopy} from './printSignedCopy';

/**
 * Opens the stored final PDF of `initialCopy`, or prints a temporary one that is deleted on
 * unmount. With `shouldAttach`, a missing final PDF is first stored as the timesheet's `pdfKey`.
 */
export function usePdfFile(initialCopy: SignedCopy, shouldAttach: boolean): Loaded<FileUri> {
  const device = useDevice();
  const workspace = useWorkspace();
  // Each sync gives the records a new identity, which must not print them again.
  const [copy] = useState(initialCopy);
  const [printJobs] = useState<Promise<FileUri>[]>([]);

  const loadPdf = useCallback(async () => {
    const services = {device, workspace};
    const pdfKey = shouldAttach ? await attachFinalPdf(services, copy.sheet.id) : copy.sheet.pdfKey;
    if (pdfKey) {
      return workspace.openFile(pdfKey);
    }
    const printJob = printSignedCopy(services, copy);
    printJobs.push(printJob);
    return printJob;
  }, [device, workspace, copy, shouldAttach, printJobs]);

  useEffect(() => {
    return function discardPrintedFiles() {
      const removals = printJobs.splice(0).map(job => job.then(device.files.discardTemporary));
      void Promise.allSettled(removals);
    };
  }, [device, printJobs]);

  return useLoaded(loadPdf);
}
