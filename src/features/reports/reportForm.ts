import {readHours, reportInput, type InputOf, type Reading, type Report} from '@leadline/domain';
import type {Resolver} from 'react-hook-form';
import {ruleResolver} from '../../shared/utils';

/** The fields that the user types, in the order of the form. */
const TYPED_FIELDS = [
  'hours',
  'description',
  'workSummary',
  'recommendations',
  'conditions',
] as const;

export type ReportDay = Pick<Report, 'projectId' | 'date'>;
export type ReportFormValues = ReportDay & Record<(typeof TYPED_FIELDS)[number], string>;
export type ReportInput = InputOf<'reports'>;
export type SaveStatus = 'draft' | 'submitted';

export function buildEmptyValues(day: ReportDay): ReportFormValues {
  return {...day, hours: '', description: '', workSummary: '', recommendations: '', conditions: ''};
}

export function buildFormValues(report: Report): ReportFormValues {
  // A draft saved with blank hours stores 0. Showing it blank again makes Submit require a value.
  const hasHours = report.hours > 0 || report.status !== 'draft';
  return {
    projectId: report.projectId,
    date: report.date,
    hours: hasHours ? String(report.hours) : '',
    description: report.description,
    workSummary: report.workSummary,
    recommendations: report.recommendations,
    conditions: report.conditions ?? '',
  };
}

export function hasTypedText(values: ReportFormValues): boolean {
  return TYPED_FIELDS.some(name => values[name].trim() !== '');
}

/** The non-blank fields of `values` that differ from what `report` stores. */
export function listChangedFields(values: ReportFormValues, report: Report) {
  const savedValues = buildFormValues(report);
  const hours = readHours(values.hours);
  const normalizedValues = {...values, hours: hours.ok ? String(hours.value) : values.hours};
  return TYPED_FIELDS.filter(name => {
    const text = normalizedValues[name].trim();
    return text !== '' && text !== savedValues[name];
  });
}

function parseHours(text: string, status: SaveStatus): Reading {
  const isBlankDraft = status === 'draft' && text.trim() === '';
  return isBlankDraft ? {ok: true, value: 0} : readHours(text);
}

/** Validates the form for a save with `status`. */
export function createReportResolver(
  status: SaveStatus,
): Resolver<ReportFormValues, unknown, ReportInput> {
  const resolver = ruleResolver<ReportFormValues, ReportInput>(reportInput, {
    hours: values => parseHours(values.hours, status),
  });
  return (values, context, options) => {
    const valuesWithStatus = {...values, status};
    return resolver(valuesWithStatus, context, options);
  };
}

function appendText(existingText: string, typedText: string, separator: string): string {
  const existing = existingText.trim();
  const typed = typedText.trim();
  if (typed === '' || typed === existing) {
    return existing;
  }
  return existing === '' ? typed : existing + separator + typed;
}

/** Appends the text of `typed` to that of `existing`. Typed hours replace the existing hours. */
export function mergeFormValues(
  existing: ReportFormValues,
  typed: ReportFormValues,
): ReportFormValues {
  return {
    projectId: typed.projectId,
    date: typed.date,
    hours: typed.hours.trim() || existing.hours,
    description: appendText(existing.description, typed.description, '\n\n'),
    workSummary: appendText(existing.workSummary, typed.workSummary, '\n'),
    recommendations: appendText(existing.recommendations, typed.recommendations, '\n\n'),
    conditions: appendText(existing.conditions, typed.conditions, '; '),
  };
}
