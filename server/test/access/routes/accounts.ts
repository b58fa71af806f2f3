import {
  ADMIN_ONLY,
  anyone,
  everyone,
  idOf,
  ofEmployee,
  OWN_ACCOUNT,
  SIGNED_IN,
  type RouteTable,
} from '../answers';

const OPEN = anyone(200);
const OWN_CHALLENGE = everyone('200 422 422 422 422');
const SET_UP = {
  key: 'spent',
  name: 'Lakeside',
  timezone: 'Europe/London',
  currency: 'GBP',
  adminName: 'Nora Quist',
  adminEmail: 'nora@lakeside.test',
};

export const accounts: RouteTable = {
  'GET /health': [OPEN],
  'GET /openapi.json': [OPEN],
  'GET /auth/options': [OPEN],
  'POST /auth/setup': [anyone(403), () => SET_UP],
  'POST /auth/start': [OPEN, ({ email }) => ({ email })],
  'POST /auth/verify': [OPEN, ({ proofs }) => proofs.mailedCode],
  'POST /auth/refresh': [OPEN, ({ proofs: { refreshToken } }) => ({ refreshToken })],
  'POST /auth/sign-out': [OPEN, ({ proofs: { refreshToken } }) => ({ refreshToken })],
  'POST /auth/passkey/start': [OPEN, ({ email }) => ({ email })],
  'POST /auth/passkey/verify': [OPEN, ({ proofs }) => proofs.signature],

  'GET /me': [{ ...SIGNED_IN, unregistered: 404 }],
  'GET /me/passkeys': [SIGNED_IN],
  'POST /me/passkeys/start': [SIGNED_IN],
  'POST /me/passkeys': [
    OWN_CHALLENGE,
    their => ({ ...their.proofs.newPasskey, id: their.passkey }),
    { id: OWN_ACCOUNT },
  ],
  'DELETE /me/passkeys/:id': [OWN_ACCOUNT, idOf('passkey')],
  'GET /me/devices': [SIGNED_IN],
  'POST /me/devices/confirm': [OWN_CHALLENGE, ({ proofs }) => proofs.mailedCode],
  'POST /me/devices/sign-out-others': [SIGNED_IN],
  'DELETE /me/devices/:id': [OWN_ACCOUNT, idOf('device')],

  'GET /notifications': [SIGNED_IN],
  'GET /notifications/unread': [SIGNED_IN],
  'POST /notifications/read': [SIGNED_IN],
  'POST /notifications/:id/read': [OWN_ACCOUNT, idOf('notification')],

  'GET /audit': [ADMIN_ONLY, ofEmployee()],
  'GET /audit/kinds': [ADMIN_ONLY],
};
