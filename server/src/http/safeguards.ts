import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { Refusal } from '../errors';
import type { Runtime } from '../runtime';

export const securityHeaders: RequestHandler = helmet({
  xFrameOptions: { action: 'deny' },
  // The school's other sites may share this domain.
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    directives: {
      fontSrc: ["'self'", 'data:'],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      frameAncestors: ["'none'"],
      // The local default is plain HTTP, which some browsers would otherwise try to upgrade.
      upgradeInsecureRequests: null,
    },
  },
});

/** Phones and scripts send neither header. Browsers send the second where they lack the first. */
function isFromAnotherSite({ headers }: Request, publicUrl: string): boolean {
  const { 'sec-fetch-site': site, origin, host } = headers;
  if (site) {
    return site !== 'same-origin';
  }
  return origin !== undefined && origin !== publicUrl && URL.parse(origin)?.host !== host;
}

/** Keeps the API's replies out of every cache, and other sites' pages from writing through it. */
export function guardApi(runtime: Runtime): RequestHandler {
  return (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    if (request.method !== 'GET' && isFromAnotherSite(request, runtime.publicUrl)) {
      throw new Refusal(403, 'foreign_origin', 'Requests from other sites are not accepted.');
    }
    next();
  };
}
