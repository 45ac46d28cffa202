import {useLayoutEffect, useState} from 'react';
import {UnavailableScreen} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {useRecord} from '../../../store';
import {CustomerSigning} from '../signing/CustomerSigning';
import {StaffSigning} from '../signing/StaffSigning';

export function TimesheetSigningScreen() {
  const {id, role} = useParams<'TimesheetSigning'>();
  const navigation = useAppNavigation();
  const currentSheet = useRecord('timesheets', id);
  // The signer reads and signs this snapshot, whatever a sync does to the stored timesheet.
  const [sheet] = useState(currentSheet);

  // On iOS a stroke from left to right would otherwise start the swipe-back gesture.
  useLayoutEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  if (!sheet) {
    return <UnavailableScreen />;
  }
  const isOutdated =
    currentSheet?.contentHash !== sheet.contentHash || currentSheet.revision !== sheet.revision;
  if (role === 'customer') {
    return <CustomerSigning sheet={sheet} isOutdated={isOutdated} />;
  }
  return <StaffSigning sheet={sheet} role={role} isOutdated={isOutdated} />;
}
