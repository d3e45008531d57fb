import type { RunningServer } from '../../src/start-server.ts';
import { startSimulator, type Simulator } from './simulator.ts';

export function startVideoAppointmentSimulator(_server: RunningServer): Simulator {
  return startSimulator(60_000, () => Promise.resolve());
}
