import type { FastifyInstance } from 'fastify';

const POLICY_PAGE = `<!doctype html><meta name="viewport" content="width=device-width">
<title>Privacy policy</title><h1>Privacy policy</h1>
<p>This is the development server. A release build opens the hospital's policy at
EXPO_PUBLIC_PRIVACY_POLICY_URL.</p>`;

export function registerPrivacyPolicyRoute(server: FastifyInstance): void {
  server.get('/dev/privacy-policy', { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/html').send(POLICY_PAGE),
  );
}
