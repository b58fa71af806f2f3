import express, { type Express } from 'express';
import { API_PREFIX, type Route } from '@school-hr/core/contract/route';
import { notFound } from '../errors';
import type { Runtime } from '../runtime';
import { answerFailures } from './failures';
import { logRequests } from './requestLog';
import { guardApi, securityHeaders } from './safeguards';
import { webApp } from './webApp';
import { wellKnown } from './wellKnown';

export function createApp(runtime: Runtime): Express {
  const { settings, features, log } = runtime;
  const app = express().set('trust proxy', settings.TRUSTED_PROXIES);
  if (log.isLevelEnabled('debug')) {
    app.use(logRequests(log));
  }
  app.use(securityHeaders);

  app.use('/api', guardApi(runtime));
  for (const { route, answer } of features.flatMap(feature => feature.endpoints)) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](API_PREFIX + route.path, (request, response) =>
      answer({ runtime, request, response }),
    );
  }
  app.use('/.well-known', wellKnown(settings));
  app.use(['/api', '/.well-known'], () => {
    throw notFound('route');
  });

  app.use(webApp());
  app.use(answerFailures(runtime));
  return app;
}
