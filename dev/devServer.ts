import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {chromium, type Browser} from '@playwright/test';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import type {MountedApi} from './api';
import {pdfRoute} from './pdfRoute';
import {SetupError} from './settings';
import {webpackConfig} from './webpackConfig';

const HOST = '127.0.0.1';

/** One browser, started for the first PDF and again only if it has gone. */
function lazyBrowser(executablePath: string): () => Promise<Browser> {
  let running: Promise<Browser> | undefined;
  const forget = () => (running = undefined);
  return () => {
    if (!running) {
      running = chromium.launch({executablePath});
      running.then(browser => browser.on('disconnected', forget), forget);
    }
    return running;
  };
}

/** webpack-dev-server would answer a taken port with an uncaught error. */
async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, HOST);
  await once(probe, 'listening').catch(({code}) => {
    throw new SetupError(`Port ${port} cannot be used (${code}). Set PORT to another.`);
  });
  await once(probe.close(), 'close');
}

/** Serves the dev page, the app and the API on one port. Returns its URL after the first build. */
export async function startDevServer(port: number, api: MountedApi, chromiumPath: string) {
  await requireFreePort(port);
  const compiler = webpack(webpackConfig('development'));
  const firstBuild = new Promise(resolve => compiler.hooks.done.tap('startDevServer', resolve));
  const server = new WebpackDevServer(
    {
      host: HOST,
      port,
      static: false,
      hot: false,
      compress: false,
      client: {
        logging: 'warn',
        overlay: {errors: true, warnings: false, runtimeErrors: false},
        // Connects to the page's own host. The server rejects a socket whose Host (127.0.0.1 by
        // default) differs from its Origin (localhost), which breaks live reload.
        webSocketURL: 'auto://0.0.0.0:0/ws',
      },
      setupMiddlewares: middlewares => [
        ...middlewares,
        pdfRoute(lazyBrowser(chromiumPath)),
        api.handle,
      ],
    },
    compiler,
  );
  await server.start();
  await firstBuild;
  return `http://localhost:${(server.server!.address() as AddressInfo).port}`;
}
