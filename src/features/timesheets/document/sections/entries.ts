import {sumHours, type TimesheetEntry} from '@leadline/domain';
import {formatWeekday} from '../../../../shared/utils';
import type {Block} from '../layout/block';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {measure} from '../layout/measure';
import {Space, TEXT_WIDTH, Type} from '../layout/metrics';
import {FEWEST_LINES} from '../layout/paginate';
import {wrap, wrapName} from '../layout/wrap';
import {printedHours, t} from '../words';

const Width = {date: 78, narrowestPerson: 60, widestPerson: 140, kind: 48, hours: 52};

export const ROW_FRAME = 2 * Space.small + Space.rule;
export const COLUMN_HEADS_HEIGHT = Space.large + Type.strong.leading + Space.small + Space.rule;

type Cells = Record<'date' | 'person' | 'summary' | 'kind' | 'hours', string>;

/** A summary gets whatever the sheet's names and its own row's kind do not need. */
function columnsFor(entries: readonly TimesheetEntry[]) {
  const names = entries.map(entry => Math.ceil(measure(entry.personName, Type.body)) + Space.small);
  const person = Math.min(Math.max(Width.narrowestPerson, ...names), Width.widestPerson);
  const summary = (kind: string) =>
    [Width.date, person, ...(kind ? [Width.kind] : []), Width.hours].reduce(
      (left, width) => left - width - Space.medium,
      TEXT_WIDTH,
    );
  const row = (classes: string, cells: Cells) =>
    div(`row ruled ${classes}`, [
      div('left', cells.date, Width.date),
      div('left', cells.person, person),
      div('', cells.summary, summary(cells.kind)),
      cells.kind && div('label kind right', cells.kind, Width.kind),
      div('figure', cells.hours, Width.hours),
    ]);
  return {person, summary, row};
}

function totalRow(entries: readonly TimesheetEntry[]): string {
  const days = new Set(entries.filter(entry => entry.hours > 0).map(entry => entry.date));
  return div('row ruled total strong', [
    div('left', escapeHtml(t('total', {count: days.size}))),
    div('figure', printedHours(sumHours(entries))),
  ]);
}

/** The table of entries and their total. An entry cut across pages shows its hours once. */
export function entryBlocks(entries: readonly TimesheetEntry[]): Block[] {
  const columns = columnsFor(entries);
  const header = {
    table: 'entries',
    height: COLUMN_HEADS_HEIGHT,
    html: columns.row('column-heads strong', {
      date: escapeHtml(t('columns.date')),
      person: escapeHtml(t('columns.person')),
      summary: escapeHtml(t('columns.summary')),
      kind: '',
      hours: escapeHtml(t('columns.hours')),
    }),
  };
  const kinds = {work: '', travel: t('kinds.travel'), standby: t('kinds.standby')};
  const continued = div('label', escapeHtml(t('continued')));
  // A crew shares its dates, and formatting one costs more than laying out its row.
  const weekdays: Record<string, string> = {};

  const rows = entries.map((entry, index): Block => {
    const person = wrapName(entry.personName, columns.person, Type.body);
    const kind = escapeHtml(kinds[entry.kind]);
    const summary = wrap(entry.summary, columns.summary(kind), Type.body);
    return {
      header,
      lineCount: Math.max(1, person.length, summary.length),
      frame: ROW_FRAME,
      keepWithNext: index === entries.length - 1,
      draw: (from, to) =>
        columns.row('body', {
          date: (weekdays[entry.date] ??= escapeHtml(formatWeekday(entry.date))),
          person: paragraphs(person.length > FEWEST_LINES ? person.slice(from, to) : person),
          summary: paragraphs(summary.slice(from, to)),
          kind,
          hours: from === 0 ? printedHours(entry.hours) : continued,
        }),
    };
  });
  const draw = () => totalRow(entries);
  return [...rows, {header, lineCount: 1, frame: ROW_FRAME, keepWithNext: true, draw}];
}
