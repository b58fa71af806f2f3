import { Router } from 'express';
import type { Settings } from '../settings';

/** The files by which iOS and Android learn that the phone apps may use this site's passkeys. */
export function wellKnown(settings: Settings): Router {
  const statements = settings.ANDROID_CERT_FINGERPRINTS.map(fingerprint => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: settings.ANDROID_APP_ID,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
  return Router()
    .get('/apple-app-site-association', (_request, response) =>
      response.json({ webcredentials: { apps: settings.IOS_APP_IDS } }),
    )
    .get('/assetlinks.json', (_request, response) => response.json(statements));
}
