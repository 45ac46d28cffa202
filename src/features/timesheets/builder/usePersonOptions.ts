import {useMemo} from 'react';
import type {Option} from '../../../shared/components';
import {sortByLabel} from '../../../shared/utils';
import {useActor, useRecord} from '../../../store';
import {useBuilder} from './useBuilder';

/** The user, the project's assignees and report authors, and everyone who already has an entry. */
export function usePersonOptions(projectId: string): Option[] {
  const {entries, source} = useBuilder();
  const actorId = useActor().id;
  const project = useRecord('projects', projectId);
  return useMemo(() => {
    const projectReports = source.reports.filter(report => report.projectId === projectId);
    const personIds = new Set([
      actorId,
      ...(project?.assigneeIds ?? []),
      ...projectReports.map(report => report.authorId),
      ...entries.map(entry => entry.personId),
    ]);
    const options = [...personIds].map(id => ({value: id, label: source.getUserName(id)}));
    return sortByLabel(options);
  }, [actorId, project, projectId, entries, source]);
}
