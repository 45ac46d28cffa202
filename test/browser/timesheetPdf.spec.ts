import {expect, test, type Browser} from '@playwright/test';
import {printPdf} from '../../dev/chromium';
import {drawSignature} from '../../dev/sample/drawSignature';
import {printTimesheet} from '../../src/features/timesheets/document';
import {entriesOf, signedTimesheet} from '../samples/printedTimesheet';
import {readPdf, type PdfPage} from './support/readPdf';

const TABLE_HEADER = 'Date Person Work done Hours';

/** Prints a sample with `printTimesheet`. `css` simulates a renderer with a different layout. */
async function printSample(
  browser: Browser,
  changes: Parameters<typeof signedTimesheet>[0],
  css = '',
) {
  const timesheet = signedTimesheet(changes);
  for (const signature of timesheet.signatures) {
    const image = await drawSignature(signature.role);
    signature.pngBase64 = image.toString('base64');
  }
  const renderResults: {html: string; pages: PdfPage[]}[] = [];
  const renderPdf = async (html: string) => {
    const bytes = await printPdf(browser, html.replace('</style>', `${css}</style>`));
    const pages = await readPdf(bytes);
    renderResults.push({html, pages});
    return {uri: String(renderResults.length - 1), pageCount: pages.length};
  };
  const services = {pdf: {render: renderPdf}, files: {discardTemporary: async () => {}}};
  const resultIndex = Number(await printTimesheet(services, timesheet));
  const {html, pages} = renderResults[resultIndex]!;
  return {
    html,
    pages,
    text: pages.map(page => page.text).join(' '),
    renderCount: renderResults.length,
  };
}

function expectWholeDocument(pages: PdfPage[], signatureCount: number) {
  pages.forEach(({text, imageCount}, index) => {
    expect(text.replace(/ /g, '')).toContain('MS-014-20261201-7F3A·revision2');
    expect(text).toContain(`Content SHA-256${' 01234567 89abcdef'.repeat(4)}`);
    expect(text).toMatch(new RegExp(`Page ${index + 1} of ${pages.length}\\b`));
    expect(imageCount).toBe(index === pages.length - 1 ? signatureCount : 0);
  });
  expect(pages.at(-1)!.text).toMatch(/Prepared by.*Approved by.*Customer/);
}

const occurrences = (text: string, part: string) => text.split(part).length - 1;
const filled = (unit: string, length: number) =>
  unit.repeat(Math.floor(length / unit.length)).trim();

for (const {count, total, pageCount} of [
  {count: 1, total: '1 day worked 7.10', pageCount: 1},
  {count: 31, total: '31 days worked 280.10', pageCount: 2},
  {count: 310, total: '31 days worked 2819.00', pageCount: 13},
]) {
  test(`a final sheet of ${count} holds every entry and three signatures`, async ({browser}) => {
    const entries = entriesOf(count);
    const {pages, text, renderCount} = await printSample(browser, {entries});

    expectWholeDocument(pages, 3);
    expect([pages.length, renderCount]).toEqual([pageCount, 1]);
    const rows = entries.map(
      ({personName, summary, kind, hours}) =>
        `${personName} ${summary} ${kind === 'work' ? '' : 'Standby '}${hours.toFixed(2)}`,
    );
    expect(rows.filter(row => occurrences(text, row) !== 1)).toEqual([]);
    expect(pages.filter(page => !page.text.includes(TABLE_HEADER))).toEqual([]);
    expect(pages.at(-1)!.text).toContain(`Total · ${total}`);
    expect(text).toContain('Chen Wei Harbour master 1 Jan 2027 23:55 UTC');
    expect(text).not.toMatch(/NOT FINAL|VOID/);
  });
}

test('31 long entries with one signature have the watermark on every page', async ({browser}) => {
  const entries = entriesOf(31).map(entry => ({
    ...entry,
    summary: filled(`${entry.summary} `, 900),
  }));
  const {pages, text, renderCount} = await printSample(browser, {entries, signed: 1});

  expectWholeDocument(pages, 1);
  expect(renderCount).toBe(1);
  for (const page of pages) {
    expect(page.text).toContain('NOT FINAL');
    expect(page.text).toContain(TABLE_HEADER);
  }
  const table = text.slice(0, text.indexOf('Total ·'));
  expect(table.match(/\d+\.\d\d/g)).toEqual(entries.map(entry => entry.hours.toFixed(2)));
  expect(occurrences(text, 'Not yet signed')).toBe(2);
});

test('a void sheet says so on every page', async ({browser}) => {
  const {pages, text} = await printSample(browser, {
    entries: entriesOf(31),
    signed: 0,
    status: 'void',
  });

  expectWholeDocument(pages, 0);
  expect(pages.map(page => occurrences(page.text, 'VOID'))).toEqual([1, 1]);
  expect(text).not.toContain('NOT FINAL');
});

test('markup and names in any script are printed as typed', async ({browser}) => {
  const workSummary = '<b>depth</b> & "tide" < 2 m';
  const names = ['Łukasz', 'محمد', '佐藤'];
  const signers = names.map(signerName => ({signerName}));
  const {text} = await printSample(browser, {workSummary, signers});

  expect(text).toContain(workSummary);
  // A PDF holds Arabic as shaped glyphs, and a reader may list them from either end.
  expect(text.normalize('NFKC').replace(/ /g, '')).toMatch(/Łukasz.*(محمد|دمحم).*佐藤/);
});

// Each unit holds one §, which is counted in the PDF whatever fonts the computer has.
for (const [name, unit] of Object.entries({
  prose: 'Ran the lines in § block A and checked the tide gauge. ',
  'one unbroken word': 'sidescansonar§',
  'capital Ws': 'WWWWWW§WWWWWW WWWW ',
  'spaces and tabs': `§${' '.repeat(60)}${'\t'.repeat(30)}`,
  Japanese: '港湾の水深測量を実施し、§潮位を確認した。',
  Arabic: 'تم مسح قناة الميناء § وفحص مقياس المد. ',
  Devanagari: 'बंदरगाह क्षेत्र का सर्वेक्षण § पूरा किया। ',
  emoji: '🚢👩🏽‍🔧🇳🇴§⚓️',
})) {
  test(`every field full of ${name} is printed whole`, async ({browser, page}) => {
    const [short, long] = [filled(unit, 200), filled(unit, 5000)];
    const {html, pages, text} = await printSample(browser, {
      heading: {firmName: short, firmAddress: long, projectName: short, client: short, site: short},
      workSummary: long,
      entries: [
        ...entriesOf(1),
        {...entriesOf(5)[4]!, personId: 'other', personName: short, summary: long},
      ],
      signers: Array(3).fill({signerName: short, signerTitle: short}),
    });

    expectWholeDocument(pages, 3);
    // The firm on each page, three facts, a person three times, and three signers with titles.
    const shortFields = pages.length + 3 + 3 + 6;
    expect(occurrences(text, '§')).toBe(
      shortFields * occurrences(short, '§') + 3 * occurrences(long, '§'),
    );
    await page.setContent(html);
    const overrunning = await page
      .locator('.row div')
      .evaluateAll(boxes => boxes.filter(box => box.scrollWidth > box.clientWidth + 1).length);
    expect(overrunning).toBe(0);
  });
}

test('text after 2,000 line breaks is still printed', async ({browser}) => {
  const summary = `Cast off.${'\n'.repeat(2000)}Made fast.`;
  const {pages} = await printSample(browser, {entries: [{...entriesOf(1)[0]!, summary}]});

  expectWholeDocument(pages, 3);
  expect(pages[0]!.text).toContain('Amira Haddad Cast off. 7.10');
  expect(pages.at(-1)!.text).toContain('Amira Haddad Made fast. continued');
});

for (const [difference, css] of Object.entries({
  'wider fonts': 'p {letter-spacing: 0.12em}',
  'shorter pages': '@page {margin-bottom: 72px}',
})) {
  test(`page numbers stay right on a printer with ${difference}`, async ({browser}) => {
    const {pages, text, renderCount} = await printSample(browser, {entries: entriesOf(62)}, css);

    expect(renderCount).toBeGreaterThan(1);
    expectWholeDocument(pages, 3);
    expect(text.match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ Dec/g)).toHaveLength(62);
  });
}
