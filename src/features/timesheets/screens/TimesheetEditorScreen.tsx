import {canEditTimesheet} from '@leadline/domain';
import {useState} from 'react';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useActor, useRecord} from '../../../store';
import {Builder} from '../builder/Builder';

export function TimesheetEditorScreen() {
  const actor = useActor();
  const currentSheet = useRecord('timesheets', useParams<'TimesheetEditor'>().id);
  // A snapshot, so that a sync does not replace what is being edited.
  const [initialSheet] = useState(currentSheet);
  if (!initialSheet || !canEditTimesheet(actor, initialSheet)) {
    return <UnavailableScreen />;
  }
  return <Builder initialSheet={initialSheet} />;
}
