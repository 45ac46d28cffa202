import type {Timesheet} from '@leadline/domain';
import {formatDate} from '../../../../shared/utils';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {columnWidth, Space, Type} from '../layout/metrics';
import type {Block} from '../layout/block';
import {wrap, wrapName} from '../layout/wrap';
import {t} from '../words';
import {fitsLetterhead} from './margins';
import {hoursByPerson} from './subtotals';

const COLUMNS = 3;

interface Fact {
  label: string;
  value: string;
}

const hasValue = (fact: Fact) => fact.value !== '';

/** The last fact takes the columns that are left. */
function factRow(facts: Fact[], style: 'strong' | 'body'): Block {
  const cells = facts.map(({label, value}, index) => {
    const width = columnWidth(index === facts.length - 1 ? COLUMNS - index : 1, COLUMNS);
    return {label, width, lines: (style === 'body' ? wrap : wrapName)(value, width, Type[style])};
  });
  return {
    lineCount: Math.max(...cells.map(cell => cell.lines.length)),
    frame: Space.medium + Type.label.leading,
    draw: (from, to) =>
      div(
        'row facts',
        cells.map(({label, width, lines}) => {
          const text = paragraphs(lines.slice(from, to));
          const caption = from === 0 ? label : `${label}, ${t('continued')}`;
          const content = text && div('label', escapeHtml(caption)) + text;
          return div(style === 'body' ? 'body' : 'left strong', content, width);
        }),
      ),
  };
}

/** Who worked for whom, where, when and on what. A fact that is blank is left out. */
export function factBlocks(sheet: Timesheet): Block[] {
  const {firmAddress, client, projectCode, projectName, site, location} = sheet.heading;
  const period = `${formatDate(sheet.periodStart)} – ${formatDate(sheet.periodEnd)}`;
  const names = hoursByPerson(sheet.entries).flatMap(person => person.name || []);
  const personnel = {label: t('facts.personnel'), value: names.join(', ')};
  const isCrew = names.length > 2;
  const grid = [
    {label: t('facts.client'), value: client},
    {label: t('facts.project'), value: `${projectCode} ${projectName}`},
    {label: t('facts.period'), value: period},
    {label: t('facts.site'), value: site},
    {label: t('facts.location'), value: location},
    {label: t('facts.clientReference'), value: sheet.clientReference ?? ''},
    ...(isCrew ? [] : [personnel]),
  ].filter(hasValue);
  const rows = Array.from({length: Math.ceil(grid.length / COLUMNS)}, (_, row) =>
    grid.slice(row * COLUMNS, (row + 1) * COLUMNS),
  );
  const prose = (label: string, value: string) =>
    value ? [factRow([{label, value}], 'body')] : [];

  return [
    ...prose(t('facts.address'), fitsLetterhead(firmAddress) ? '' : firmAddress),
    ...(isCrew ? [...rows, [personnel]] : rows).map(row => factRow(row, 'strong')),
    ...prose(t('facts.workSummary'), sheet.workSummary),
  ];
}
