import type {Project} from '@leadline/domain';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {formatMonth, joinFacts, sortByLabel} from '../../../shared/utils';
import {selectUnloadedProjects, useAppSelector, useTable} from '../../../store';
import {getMonth} from '../filters';
import {selectExpenses} from '../selectors';

/** Many projects span the same months, and only one of them needs its dates parsed. */
const getMonthRangeKey = ({startDate, closedAt}: Project) =>
  `${getMonth(startDate)} ${getMonth(closedAt ?? startDate)}`;

function listProjectMonths({startDate, closedAt}: Project): string[] {
  const interval = {
    start: parseISO(getMonth(startDate)),
    end: parseISO(getMonth(closedAt ?? startDate)),
  };
  return eachMonthOfInterval(interval).map(month => lightFormat(month, 'yyyy-MM'));
}

/** The projects, users and months that have expenses, on the device or in the server's archive. */
export function useFilterOptions(): Record<'projects' | 'users' | 'months', Option[]> {
  const {t} = useTranslation('expenses');
  // A closed picker shows only its selection, so the options need not delay the screen's paint.
  const expenses = useDeferredValue(useAppSelector(selectExpenses), []);
  const unloadedProjects = useDeferredValue(useAppSelector(selectUnloadedProjects), []);
  const projectsById = useTable('projects');
  const getUserName = useNames();

  const projects = useMemo(() => {
    const codesById = new Map(expenses.map(({projectId, projectCode}) => [projectId, projectCode]));
    unloadedProjects.forEach(({id, code}) => codesById.set(id, code));
    const options = [...codesById].map(([id, storedCode]) => {
      const code = projectsById[id]?.code ?? storedCode;
      return {value: id, label: joinFacts(code, projectsById[id]?.name), shortLabel: code};
    });
    return [{value: '', label: t('list.allProjects')}, ...sortBy(options, 'label')];
  }, [expenses, unloadedProjects, projectsById, t]);

  const users = useMemo(() => {
    const userIds = new Set(expenses.map(({userId}) => userId));
    const options = [...userIds].map(id => ({value: id, label: getUserName(id)}));
    return [{value: '', label: t('list.allPeople')}, ...sortByLabel(options)];
  }, [expenses, getUserName, t]);

  const months = useMemo(() => {
    const uniqueMonths = new Set([
      ...expenses.map(({date}) => getMonth(date)),
      ...uniqBy(unloadedProjects, getMonthRangeKey).flatMap(listProjectMonths),
    ]);
    const options = [...uniqueMonths]
      .sort()
      .reverse()
      .map(month => ({value: month, label: formatMonth(month)}));
    return [{value: '', label: t('list.allMonths')}, ...options];
  }, [expenses, unloadedProjects, t]);

  return {projects, users, months};
}
