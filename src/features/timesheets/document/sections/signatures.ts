import {SIGNATURE_ROLES, type Signature, type Timesheet} from '@leadline/domain';
import {formatDate} from '../../../../shared/utils';
import {div, escapeHtml, paragraphs} from '../layout/markup';
import {columnWidth, Space, Type} from '../layout/metrics';
import type {Block, Piece} from '../layout/paginate';
import {wrapName} from '../layout/wrap';
import {t} from '../words';

export type DrawnSignature = Signature & {pngBase64: string};

const BOX_WIDTH = columnWidth(1, SIGNATURE_ROLES.length);
const BOX_EDGES = 2 * (Space.medium + Space.rule);

function signed({pngBase64, signerName, signerTitle, signedAt}: DrawnSignature): Piece {
  const name = wrapName(signerName, BOX_WIDTH - BOX_EDGES, Type.strong);
  const title = wrapName(signerTitle ?? '', BOX_WIDTH - BOX_EDGES, Type.body);
  const utc = new Date(signedAt).toISOString();
  const time = t('signedAt', {date: formatDate(utc.slice(0, 10)), time: utc.slice(11, 16)});
  return {
    height: Space.ink + (name.length + title.length + 1) * Type.body.leading,
    html: [
      div('ink', `<img alt="" src="data:image/png;base64,${escapeHtml(pngBase64)}">`),
      div('strong', paragraphs(name)),
      paragraphs(title),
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
  const html = boxes.map(box => box.html);
  return {
    lineCount: 0,
    frame: Space.large + Math.max(...boxes.map(box => box.height)),
    draw: () => div('row signatures', html),
  };
}
