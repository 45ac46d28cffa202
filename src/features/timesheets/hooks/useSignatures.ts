import {signaturesOn, type Signature, type Timesheet} from '@leadline/domain';
import {useMemo} from 'react';
import {useRecords} from '../../../store';

/** The signatures that match the timesheet's current content, in signing order. */
export function useSignatures(sheet: Timesheet): Signature[] {
  const allSignatures = useRecords('signatures');
  return useMemo(() => signaturesOn(sheet, allSignatures), [sheet, allSignatures]);
}
