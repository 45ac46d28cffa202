import {timesheetReference, type Timesheet} from '@leadline/domain';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {columnWidth, Space, Type} from '../layout/metrics';
import type {Piece} from '../layout/block';
import {wrap, wrapName} from '../layout/wrap';
import {t} from '../words';

const FIRM_WIDTH = columnWidth(7, 12);
const REFERENCE_WIDTH = columnWidth(5, 12);
const MOST_ADDRESS_LINES = 8;

export const FOOTER_HEIGHT = Space.medium + Space.rule + Space.small + Type.label.leading;

/** The letterhead cannot be cut, so a longer address is printed below it. */
export const fitsLetterhead = (address: string) =>
  wrap(address, FIRM_WIDTH, Type.body).length <= MOST_ADDRESS_LINES;

function referenceOf(sheet: Timesheet): Piece {
  const code = timesheetReference(sheet);
  const revision = ` · ${t('revision', {revision: sheet.revision})}`;
  return {
    height: wrapName(code + revision, REFERENCE_WIDTH, Type.body).length * Type.body.leading,
    html: div('quiet', `<bdi>${escapeHtml(code)}</bdi>${escapeHtml(revision)}`),
  };
}

export function letterhead(sheet: Timesheet): Piece {
  const {firmName, firmAddress} = sheet.heading;
  const name = wrapName(firmName, FIRM_WIDTH, Type.firm);
  const address = fitsLetterhead(firmAddress) ? wrap(firmAddress, FIRM_WIDTH, Type.body) : [];
  const reference = referenceOf(sheet);
  const belowFirstLine = Math.max(
    (name.length - 1) * Type.firm.leading + address.length * Type.body.leading,
    reference.height,
  );
  return {
    height: Type.title.leading + belowFirstLine + Space.medium + Space.heavyRule + Space.small,
    html: div('row letterhead', [
      div('left', [div('firm', paragraphs(name)), div('quiet', paragraphs(address))], FIRM_WIDTH),
      div('right', [div('title', escapeHtml(t('title'))), reference.html], REFERENCE_WIDTH),
    ]),
  };
}

export function runningHead(sheet: Timesheet): Piece {
  const name = wrapName(sheet.heading.firmName, FIRM_WIDTH, Type.strong);
  const reference = referenceOf(sheet);
  const text = Math.max(name.length * Type.strong.leading, reference.height);
  return {
    height: text + Space.medium + Space.rule + Space.small,
    html: div('row running-head', [
      div('left strong', paragraphs(name), FIRM_WIDTH),
      div('right', reference.html, REFERENCE_WIDTH),
    ]),
  };
}

export function footer({contentHash}: Timesheet, page: number, pages: number): string {
  const inEights = contentHash.replace(/.{8}/g, ' $&');
  return div('row footer label', [
    div('left', escapeHtml(t('contentHash') + inEights)),
    div('right', escapeHtml(t('page', {page, pages}))),
  ]);
}
