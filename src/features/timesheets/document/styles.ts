import {PrintColors} from '../../../theme/print';
import {Page, Space, Type} from './layout/metrics';

const typeRules = Object.entries(Type).map(
  ([name, {size, leading, bold}]) =>
    `.${name} {font-size: ${size}px; line-height: ${leading}px; font-weight: ${bold ? 700 : 400}}`,
);

// Nothing that holds text has a fixed height or hides its overflow.
export const STYLES = `
@page {margin: 0}
* {box-sizing: border-box; margin: 0}
html {
  font: ${Type.body.size}px/${Type.body.leading}px Helvetica, Arial, sans-serif;
  color: ${PrintColors.text};
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
p {white-space: pre-wrap; tab-size: 2}
${typeRules.join('\n')}
.label, .quiet {color: ${PrintColors.secondary}}
.left p {text-align: left}
.right {text-align: right}
.figure {text-align: right; font-kerning: none}
.row {display: flex; justify-content: space-between}
.row > * {flex: none}

.page {position: relative; width: ${Page.width}px; padding: ${Page.margin}px ${Page.margin}px 0}
.page + .page {page-break-before: always}
.watermark {
  position: absolute; z-index: -1; top: 490px; left: ${Page.margin}px; right: ${Page.margin}px;
  transform: rotate(-32deg); text-align: center; white-space: nowrap;
  font-size: 120px; line-height: 1; font-weight: 700; color: ${PrintColors.watermark}; opacity: .14;
}
.letterhead, .running-head {padding-bottom: ${Space.medium}px; margin-bottom: ${Space.small}px}
.letterhead {border-bottom: ${Space.heavyRule}px solid ${PrintColors.rule}}
.letterhead .firm {padding-top: ${Type.title.leading - Type.firm.leading}px}
.running-head {border-bottom: ${Space.rule}px solid ${PrintColors.hairline}}
.footer {
  margin-top: ${Space.medium}px; padding-top: ${Space.small}px;
  border-top: ${Space.rule}px solid ${PrintColors.hairline};
}

.facts {padding-top: ${Space.medium}px}
.ruled {padding: ${Space.small}px 0; border-bottom: ${Space.rule}px solid ${PrintColors.hairline}}
.column-heads {padding-top: ${Space.large}px}
.column-heads, .total {border-color: ${PrintColors.rule}}
.ruled .label {line-height: ${Type.body.leading}px}
.kind {font-weight: 700}
.subtotals > :last-child {margin-left: auto}

.signatures {padding-top: ${Space.large}px; page-break-inside: avoid}
.signature {
  padding: ${Space.medium}px; border: ${Space.rule}px solid ${PrintColors.box}; border-radius: 6px;
}
.ink {display: flex; align-items: center; height: ${Space.ink}px}
.ink img {width: 100%; height: 84%; object-fit: contain; object-position: left}
`;
