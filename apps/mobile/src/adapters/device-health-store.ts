import type { HealthStore } from '../ports/health-store';

export const deviceHealthStore: HealthStore = {};
