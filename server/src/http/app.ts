import express, { type Express } from 'express';
import helmet from 'helmet';
import { API_PREFIX, type Route } from '@school-hr/core/contract/route';
import { notFound } from '../errors';
import type { Runtime } from '../runtime';
import { answerFailures } from './failures';
import { webApp } from './webApp';

export function createApp(runtime: Runtime): Express {
  const app = express();
  // The local default is plain HTTP, which some browsers would otherwise try to upgrade.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));

  for (const { route, answer } of runtime.features.flatMap(feature => feature.endpoints)) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](API_PREFIX + route.path, (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      return answer({ runtime, request, response });
    });
  }
  app.use('/api', () => {
    throw notFound('route');
  });

  app.use(webApp());
  app.use(answerFailures(runtime));
  return app;
}
