import type { DeviceDto, Tokens } from '@fleet/contracts';
import type { CookieOptions, Response } from 'express';
import { sessionLifeS } from './sessions.service';

/** A cookie for each device id, so that two tabs can hold two accounts. */
const cookieName = (deviceId: string): string => `refresh-${deviceId}`;

function cookieOptions({ req }: Response): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: req.secure, path: '/api/auth' };
}

/** Moves the refresh token into an HttpOnly cookie when a browser asks for that. */
export function deliverTokens(response: Response, device: DeviceDto, tokens: Tokens): Tokens {
  if (!device.useCookie) return tokens;
  const options = { ...cookieOptions(response), maxAge: sessionLifeS * 1000 };
  response.cookie(cookieName(device.deviceId), tokens.refreshToken, options);
  return { ...tokens, refreshToken: null };
}

export function readRefreshCookie({ req }: Response, deviceId: string): string {
  return String(req.cookies[cookieName(deviceId)] ?? '');
}

export function clearRefreshCookie(response: Response, sessionId: string): void {
  for (const [name, token] of Object.entries(response.req.cookies)) {
    if (String(token).startsWith(sessionId)) response.clearCookie(name, cookieOptions(response));
  }
}
