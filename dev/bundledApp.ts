import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {promisify} from 'node:util';
import type {Browser} from '@playwright/test';
import sirv from 'sirv';
import webpack from 'webpack';
import {mountApi} from './api';
import {pdfRoute} from './pdfRoute';
import {SAMPLE_FIRM} from './sample/firm';
import {webpackConfig} from './webpackConfig';

/** Writes the production build of the app's browser preview to `outputDirectory`. */
export async function bundleApp(outputDirectory: string): Promise<void> {
  const config = webpackConfig('production');
  const compiler = webpack({...config, output: {...config.output, path: outputDirectory}});
  const stats = await promisify(compiler.run.bind(compiler))();
  await promisify(compiler.close.bind(compiler))();
  if (stats?.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
}

interface ServeOptions {
  bundleDirectory: string;
  databaseUrl: string;
  /** Prints the PDFs. */
  browser: Browser;
  /** 0 selects a free port. */
  port: number;
}

/** Serves the bundled app and the real API on one loopback port. */
export async function serveBundledApp({bundleDirectory, databaseUrl, browser, port}: ServeOptions) {
  const api = await mountApi(databaseUrl, SAMPLE_FIRM);
  const serveBundle = sirv(bundleDirectory);
  const servePdf = pdfRoute(() => browser);
  const listener = createServer((request, response) =>
    serveBundle(request, response, () =>
      servePdf(request, response, () => api.handle(request, response)),
    ),
  );
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    close(): Promise<void> {
      listener.close().closeAllConnections();
      return api.close();
    },
  };
}
