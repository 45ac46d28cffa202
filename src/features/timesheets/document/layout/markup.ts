import type {Line} from './wrap';

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);

/** The content is markup: text comes through `escapeHtml` or `paragraphs`. */
export function div(classes: string, content: string | string[], width?: number): string {
  const style = width === undefined ? '' : ` style="width:${width}px"`;
  const html = typeof content === 'string' ? content : content.join('');
  return `<div class="${classes}"${style}>${html}</div>`;
}

/** Joins the lines up again, since the printer knows its fonts and breaks them best. */
export function paragraphs(lines: readonly Line[]): string {
  let html = '';
  let text = '';
  lines.forEach((line, index) => {
    text += line.text;
    if (line.endsParagraph || index === lines.length - 1) {
      html += `<p dir="${line.direction}">${escapeHtml(text) || '<br>'}</p>`;
      text = '';
    }
  });
  return html;
}
