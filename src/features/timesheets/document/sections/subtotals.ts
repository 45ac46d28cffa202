import {ENTRY_KINDS, sumHours, type TimesheetEntry} from '@leadline/domain';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {Space, TEXT_WIDTH, Type} from '../layout/metrics';
import type {Block} from '../layout/paginate';
import {wrapName} from '../layout/wrap';
import {printedHours, t} from '../words';
import {COLUMN_HEADS_HEIGHT, ROW_FRAME} from './entries';

const LIST_WIDTH = TEXT_WIDTH / 2 - Space.large;
const NAME_WIDTH = LIST_WIDTH - 72;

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

/** Hours by kind and by person, side by side, each only where there are several. */
export function subtotalBlocks(entries: readonly TimesheetEntry[]): Block[] {
  const lists = [
    {title: t('byKind'), subtotals: hoursByKind(entries)},
    {title: t('byPerson'), subtotals: hoursByPerson(entries)},
  ].filter(list => list.subtotals.length > 1);
  const titles = lists.map(({title}) =>
    div('ruled column-heads strong', escapeHtml(title), LIST_WIDTH),
  );
  const header = {height: COLUMN_HEADS_HEIGHT, html: div('row subtotals', titles)};
  const rowCount = Math.max(0, ...lists.map(list => list.subtotals.length));

  return Array.from({length: rowCount}, (_, row): Block => {
    const cells = lists.map(({subtotals}) => {
      const subtotal = subtotals[row];
      return subtotal && {...subtotal, lines: wrapName(subtotal.name, NAME_WIDTH, Type.body)};
    });
    const tallest = Math.max(1, ...cells.map(cell => cell?.lines.length ?? 0));
    const html = cells.map(cell =>
      cell
        ? div(
            'row ruled',
            [
              div('left', paragraphs(cell.lines), NAME_WIDTH),
              div('figure', printedHours(cell.hours)),
            ],
            LIST_WIDTH,
          )
        : div('left', '', LIST_WIDTH),
    );
    return {
      header,
      lineCount: 0,
      frame: ROW_FRAME + tallest * Type.body.leading,
      keepWithNext: true,
      draw: () => div('row subtotals', html),
    };
  });
}
