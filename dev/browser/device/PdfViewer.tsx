import type {PDFDocumentProxy} from 'pdfjs-dist';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {PdfViewerProps} from '../../../src/services/device';
import {withPdfDocument} from './pdfDocument';

async function drawPage(pdf: PDFDocumentProxy, number: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({scale: 2});
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `Page ${number} of ${pdf.numPages}`,
  });
  await page.render({canvas, viewport}).promise;
  return canvas;
}

export function PdfViewer({uri, accessibilityLabel, onError}: PdfViewerProps) {
  const pages = useRef<HTMLDivElement>(null);
  const [isZoomed, setZoomed] = useState(false);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const element = pages.current!;
    let isShown = true;
    withPdfDocument(uri, async pdf => {
      for (let number = 1; number <= pdf.numPages; number++) {
        const page = await drawPage(pdf, number);
        if (!isShown) {
          return;
        }
        element.append(page);
      }
    }).catch(error => isShown && fail(error));
    return () => {
      isShown = false;
      element.replaceChildren();
    };
  }, [uri]);

  return (
    <div
      ref={pages}
      className="pdf-viewer"
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      data-zoomed={isZoomed}
      onDoubleClick={() => setZoomed(!isZoomed)}
    />
  );
}
