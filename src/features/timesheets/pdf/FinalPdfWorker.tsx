import {useCallback} from 'react';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useLoaded} from '../../../shared/hooks/useLoaded';
import {useAppSelector, useWorkspace} from '../../../store';
import {attachFinalPdf, selectPendingPdfIds} from './finalPdf';

/** `useLoaded` retries a failure after each sync. The PDF screen reports it to the user. */
function FinalPdfJob({timesheetId}: {timesheetId: string}) {
  const device = useDevice();
  const workspace = useWorkspace();
  useLoaded(
    useCallback(
      () => attachFinalPdf({device, workspace}, timesheetId),
      [device, workspace, timesheetId],
    ),
  );
  return null;
}

/** Attaches the final PDF of each timesheet that a customer signed on this device. */
export function FinalPdfWorker() {
  return useAppSelector(selectPendingPdfIds).map(id => <FinalPdfJob key={id} timesheetId={id} />);
}
