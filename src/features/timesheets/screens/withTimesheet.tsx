import type {Timesheet} from '@leadline/domain';
import type {ComponentType} from 'react';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useRecord} from '../../../store';

/** Wraps a screen that needs the timesheet named by the route's `id` parameter. */
export function withTimesheet(Content: ComponentType<{sheet: Timesheet}>) {
  return function TimesheetRoute() {
    const sheet = useRecord('timesheets', useParams<'Timesheet'>().id);
    return sheet ? <Content sheet={sheet} /> : <UnavailableScreen />;
  };
}
