import {SIGNATURE_ROLES, signaturesOn, timesheetReference, type Timesheet} from '@leadline/domain';
import {div, escapeHtml} from './layout/markup';
import {Page} from './layout/metrics';
import {paginate} from './layout/paginate';
import {entryBlocks} from './sections/entries';
import {factBlocks} from './sections/facts';
import {FOOTER_HEIGHT, footer, letterhead, runningHead} from './sections/margins';
import {signatureBlock, type DrawnSignature} from './sections/signatures';
import {subtotalBlocks} from './sections/subtotals';
import {STYLES} from './styles';
import {t, watermarkOf} from './words';

export interface SignedTimesheet {
  sheet: Timesheet;
  signatures: DrawnSignature[];
}

/** Shares from 0 to 1. */
export interface Caution {
  /** Of the paper's height to use, for a printer that scales the page up. */
  paper: number;
  /** Of each page to fill, for fonts that are wider than reckoned. */
  fill: number;
}

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** iOS repeats neither table headers nor fixed elements, so each page is written out whole. */
export function composeTimesheet({sheet, signatures}: SignedTimesheet, {paper, fill}: Caution) {
  const vouching = signaturesOn(sheet, signatures);
  const watermark = watermarkOf(sheet, vouching.length === SIGNATURE_ROLES.length);
  const blocks = [
    ...factBlocks(sheet),
    ...entryBlocks(sheet.entries),
    ...subtotalBlocks(sheet.entries),
    signatureBlock(
      sheet,
      signatures.filter(signature => vouching.includes(signature)),
    ),
  ];

  const [firstHead, laterHead] = [letterhead(sheet), runningHead(sheet)];
  const headOf = (page: number) => (page === 0 ? firstHead : laterHead);
  const height = Math.floor(Page.height * paper) - Page.margin - FOOTER_HEIGHT;
  const bodies = paginate(blocks, page => height * fill - headOf(page).height);
  const pages = bodies.map((body, page) =>
    div('page', [
      watermark && div('watermark', escapeHtml(watermark)),
      `<div style="min-height:${height}px">${headOf(page).html}${body}</div>`,
      footer(sheet, page + 1, bodies.length),
    ]),
  );

  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escapeHtml(`${t('title')} ${timesheetReference(sheet)}`)}</title>
<style>${STYLES}</style></head><body>${pages.join('')}</body></html>`;
  return {html, pageCount: pages.length};
}
