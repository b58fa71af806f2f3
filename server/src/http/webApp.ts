import { join } from 'node:path';
import express, { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { WEB_APP_DIR } from '../paths';

/** The built web app. Files under /assets have their hash in their name, so they never change. */
export function webApp(): Router {
  return Router()
    .use(
      '/assets',
      serveCompressed(join(WEB_APP_DIR, 'assets'), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y' },
      }),
    )
    .use('/assets', (_request, response) => response.sendStatus(404))
    .use(express.static(WEB_APP_DIR))
    .get('/{*screen}', (_request, response) =>
      response.sendFile('index.html', { root: WEB_APP_DIR }),
    );
}
