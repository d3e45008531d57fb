import type { HealthStore } from '../../src/ports/health-store';

export const previewHealthStore: HealthStore = {};
