export interface PdfPage {
  /** With each run of white space, line ends included, as one space. */
  text: string;
  imageCount: number;
}

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const imageOperators = [OPS.paintImageXObject, OPS.paintInlineImageXObject];
  const pages: PdfPage[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const {items} = await page.getTextContent();
    const {fnArray} = await page.getOperatorList();
    const runs = items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pages.push({
      text: runs.join('').replace(/\s+/g, ' ').trim(),
      imageCount: fnArray.filter(operator => imageOperators.includes(operator)).length,
    });
  }
  await pdf.destroy();
  return pages;
}
