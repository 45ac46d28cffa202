import {ENTRY_KINDS, sumHours, type TimesheetEntry} from '@leadline/domain';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {Space, TEXT_WIDTH, Type} from '../layout/metrics';
import {sideBySide, type Block, type Piece} from '../layout/block';
import {wrapName} from '../layout/wrap';
import {printedHours, t} from '../words';
import {COLUMN_HEADS_HEIGHT, ROW_FRAME} from './entries';

const LIST_WIDTH = TEXT_WIDTH / 2 - Space.large;
const NAME_WIDTH = LIST_WIDTH - 72;
const BLANK_CELL = div('', '', LIST_WIDTH);

/** A list of up to this many rows stays on the page that is signed. */
const MOST_ROWS_KEPT = 12;

interface Subtotal {
  name: string;
  hours: number;
}

function hoursByKind(entries: readonly TimesheetEntry[]): Subtotal[] {
  return ENTRY_KINDS.flatMap(kind => {
    const ofKind = entries.filter(entry => entry.kind === kind);
    return ofKind.length > 0 ? {name: t(`kinds.${kind}`), hours: sumHours(ofKind)} : [];
  });
}

/** In order of first appearance. Two people who share a name stay apart. */
export function hoursByPerson(entries: readonly TimesheetEntry[]): Subtotal[] {
  const people = new Map<string, Subtotal>();
  for (const entry of entries) {
    const soFar = people.get(entry.personId) ?? {hours: 0};
    people.set(entry.personId, {name: entry.personName, hours: sumHours([soFar, entry])});
  }
  return [...people.values()];
}

function subtotalCell(subtotal: Subtotal | undefined): Piece {
  if (!subtotal) {
    return {height: 0, html: BLANK_CELL};
  }
  const name = wrapName(subtotal.name, NAME_WIDTH, Type.body);
  const hours = div('figure', printedHours(subtotal.hours));
  return {
    height: ROW_FRAME + Math.max(1, name.length) * Type.body.leading,
    html: div('row ruled', [div('left', paragraphs(name), NAME_WIDTH), hours], LIST_WIDTH),
  };
}

/** Hours by kind and by person, side by side, each only where there are several. */
export function subtotalBlocks(entries: readonly TimesheetEntry[]): Block[] {
  const lists = [
    {title: t('byKind'), subtotals: hoursByKind(entries)},
    {title: t('byPerson'), subtotals: hoursByPerson(entries)},
  ].filter(list => list.subtotals.length > 1);
  const rowCount = Math.max(0, ...lists.map(list => list.subtotals.length));

  return Array.from({length: rowCount}, (_, row): Block => {
    const cells = lists.map(list => subtotalCell(list.subtotals[row]));
    const titles = lists.map(({title, subtotals}) =>
      subtotals[row] ? div('ruled column-heads strong', escapeHtml(title), LIST_WIDTH) : BLANK_CELL,
    );
    return {
      ...sideBySide('subtotals', cells),
      header: {table: 'subtotals', height: COLUMN_HEADS_HEIGHT, html: div('row subtotals', titles)},
      keepWithNext: rowCount <= MOST_ROWS_KEPT || row === rowCount - 1,
    };
  });
}
