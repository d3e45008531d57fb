import { routes } from '@portal/contract/route-table';
import { Counter, Histogram } from '@prometheus-io/client';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerMetrics } from './server-metrics.ts';

const DURATION_BUCKETS_SECONDS = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

// The HL7 route records its own imports, because it also responds to a refused message with 200.
const IMPORT_PATHS = new Set<string>([
  ...Object.values(routes).flatMap((route) => ('collection' in route ? route.path : [])),
  routes.importFhirBundle.path,
]);

function isDryRun(request: FastifyRequest): boolean {
  return (request.query as { dryRun?: boolean }).dryRun === true;
}

/** Labels each request with its route pattern, because a URL can hold personal data. */
export function addRequestMetrics(server: FastifyInstance, metrics: ServerMetrics): void {
  const requestCount = new Counter({
    name: 'portal_http_requests_total',
    help: 'HTTP requests. The status is "aborted" when the connection closed before the response ended.',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics.registry],
  });
  const requestDuration = new Histogram({
    name: 'portal_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [metrics.registry],
  });

  server.addHook('onRequest', (request, reply, done) => {
    if (request.ws) return done();

    const labels = { method: request.method, route: request.routeOptions.url ?? 'unmatched' };
    const stopTimer = requestDuration.startTimer(labels);

    // The onResponse hook skips a request that its client has abandoned, such as a very slow one.
    reply.raw.once('close', () => {
      const status = reply.raw.writableFinished ? reply.statusCode : 'aborted';
      stopTimer();
      requestCount.inc({ ...labels, status });

      if (status === 200 && IMPORT_PATHS.has(labels.route) && !isDryRun(request)) {
        metrics.recordImport(labels.route);
      }
    });
    done();
  });
}
