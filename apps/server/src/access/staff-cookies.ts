import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getStaffUrl, type Configuration } from '../configuration.ts';

/** `staff-sign-in` exists only between the redirect to the provider and its callback. */
type StaffCookie = 'staff-session' | 'staff-sign-in';

function isSecure(configuration: Configuration): boolean {
  return getStaffUrl(configuration).startsWith('https:');
}

// With the prefix, another subdomain of the hospital cannot set the cookie.
function getCookieName(configuration: Configuration, cookie: StaffCookie): string {
  return isSecure(configuration) ? `__Host-${cookie}` : cookie;
}

// A browser would omit a SameSite=Strict cookie from the provider's redirect.
function getCookieOptions(configuration: Configuration): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'lax', secure: isSecure(configuration) };
}

export function readStaffCookie(
  configuration: Configuration,
  { server, headers }: FastifyRequest,
  cookie: StaffCookie,
): string | undefined {
  return server.parseCookie(headers.cookie ?? '')[getCookieName(configuration, cookie)];
}

/** The cookie has no expiry, so the browser deletes it when it closes. */
export function setStaffCookie(
  configuration: Configuration,
  reply: FastifyReply,
  cookie: StaffCookie,
  value: string,
): void {
  reply.setCookie(getCookieName(configuration, cookie), value, getCookieOptions(configuration));
}

export function clearStaffCookie(
  configuration: Configuration,
  reply: FastifyReply,
  cookie: StaffCookie,
): void {
  reply.clearCookie(getCookieName(configuration, cookie), getCookieOptions(configuration));
}
