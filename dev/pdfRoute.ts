import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import type {Browser} from '@playwright/test';
import {printPdf} from './chromium';

/** `POST /dev/pdf` turns HTML into a PDF, which a phone does by itself and a web page cannot. */
export function pdfRoute(openBrowser: () => Browser | Promise<Browser>) {
  return async (request: IncomingMessage, response: ServerResponse, next: () => void) => {
    // Another site can send this content type only after a preflight, which nothing here grants.
    if (request.url !== '/dev/pdf' || request.headers['content-type'] !== 'text/html') {
      return next();
    }
    try {
      const pdf = await printPdf(await openBrowser(), await text(request));
      response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
    } catch (error) {
      response.writeHead(500, {'Content-Type': 'text/plain'}).end(String(error));
    }
  };
}
