import { parse as parseCookies } from 'cookie';
import type { CookieOptions } from 'express';
import type { Tokens } from '@school-hr/core/contract/accounts';
import { API_PREFIX } from '@school-hr/core/contract/route';
import type { Exchange } from '../../http/endpoint';
import { beginSignIn, REFRESH_TOKEN_MS, type TokenPair } from './signIns';

const COOKIE = 'school_hr_refresh';

interface Delivery {
  cookie?: boolean;
  refreshToken?: string;
}

function cookieOptions({ runtime }: Exchange): CookieOptions {
  const secure = runtime.publicUrl.startsWith('https:');
  return { httpOnly: true, sameSite: 'strict', secure, path: `${API_PREFIX}/auth` };
}

export function deliver(exchange: Exchange, pair: TokenPair, { cookie }: Delivery): Tokens {
  if (!cookie) {
    return pair;
  }
  exchange.response.cookie(COOKIE, pair.refreshToken, {
    ...cookieOptions(exchange),
    maxAge: REFRESH_TOKEN_MS,
  });
  return { ...pair, refreshToken: undefined };
}

export async function signInAs(
  exchange: Exchange,
  email: string,
  delivery: Delivery,
): Promise<Tokens> {
  const device = exchange.request.get('User-Agent')?.slice(0, 300) ?? '';
  return deliver(exchange, await beginSignIn(exchange.runtime, email, device), delivery);
}

/** The cookie counts only when the reply is a cookie too, so no script can trade it for a token. */
export function presentedToken({ request }: Exchange, { cookie, refreshToken }: Delivery): string {
  return (cookie ? parseCookies(request.headers.cookie ?? '')[COOKIE] : refreshToken) ?? '';
}

export function clearCookie(exchange: Exchange): void {
  exchange.response.clearCookie(COOKIE, cookieOptions(exchange));
}
