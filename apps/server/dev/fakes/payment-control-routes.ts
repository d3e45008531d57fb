import type { FastifyInstance } from 'fastify';
import type { FakePaymentGateway } from './fake-payment-gateway.ts';

export function registerPaymentControlRoutes(
  _server: FastifyInstance,
  _paymentGateway: FakePaymentGateway,
): void {}
