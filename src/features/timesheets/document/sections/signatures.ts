import {SIGNATURE_ROLES, type Signature, type Timesheet} from '@leadline/domain';
import {formatDate} from '../../../../shared/utils';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {columnWidth, Space, Type} from '../layout/metrics';
import {sideBySide, type Block, type Piece} from '../layout/block';
import {wrapName} from '../layout/wrap';
import {t} from '../words';

export type DrawnSignature = Signature & {pngBase64: string};

const BOX_WIDTH = columnWidth(1, SIGNATURE_ROLES.length);
const BOX_EDGES = 2 * (Space.medium + Space.rule);

/** Longer names and titles are set in fine print, so that the boxes fit on one page. */
const LONGEST_AT_FULL_SIZE = 100;

function caption(text: string, usual: 'strong' | 'body'): Piece {
  const style = text.length > LONGEST_AT_FULL_SIZE ? 'fine' : usual;
  const lines = wrapName(text, BOX_WIDTH - BOX_EDGES, Type[style]);
  return {height: lines.length * Type[style].leading, html: div(style, paragraphs(lines))};
}

function signed({pngBase64, signerName, signerTitle, signedAt}: DrawnSignature): Piece {
  const name = caption(signerName, 'strong');
  const title = caption(signerTitle ?? '', 'body');
  const utc = new Date(signedAt).toISOString();
  const time = t('signedAt', {date: formatDate(utc.slice(0, 10)), time: utc.slice(11, 16)});
  return {
    height: Space.ink + name.height + title.height + Type.body.leading,
    html: [
      div('ink', `<img alt="" src="data:image/png;base64,${escapeHtml(pngBase64)}">`),
      name.html,
      title.html,
      div('quiet', escapeHtml(time)),
    ].join(''),
  };
}

function unsigned({status}: Timesheet): Piece {
  const note = t(status === 'void' ? 'unsignable' : 'unsigned');
  return {height: Space.ink, html: div('ink quiet', escapeHtml(note))};
}

/** One box for each role, side by side and never cut. */
export function signatureBlock(sheet: Timesheet, signatures: readonly DrawnSignature[]): Block {
  const boxes = SIGNATURE_ROLES.map((role): Piece => {
    const signature = signatures.find(one => one.role === role);
    const content = signature ? signed(signature) : unsigned(sheet);
    const label = div('label', escapeHtml(t(`roles.${role}`)));
    return {
      height: BOX_EDGES + Type.label.leading + content.height,
      html: div('signature left', [label, content.html], BOX_WIDTH),
    };
  });
  return sideBySide('signatures', boxes, Space.large);
}
