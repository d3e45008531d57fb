import type { RunningServer } from '../../src/start-server.ts';
import { runAsDemoUser } from './seed-demo-account.ts';
import { seedAppointments } from './seed-appointments.ts';
import { seedDirectory } from './seed-directory.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedFamily } from './seed-family.ts';
import { seedHomeCare } from './seed-home-care.ts';
import { seedIndicators } from './seed-indicators.ts';
import { seedLabResults } from './seed-lab-results.ts';
import { seedLibrary } from './seed-library.ts';
import { seedPharmacies } from './seed-pharmacies.ts';
import { seedVisits } from './seed-visits.ts';

export function seedSampleData(server: RunningServer): Promise<void> {
  return runAsDemoUser(server, async (context) => {
    await seedDirectory(context);
    await seedAppointments(context);
    await seedFamily(context);
    await seedVisits(context);
    await seedDocuments(context);
    await seedIndicators(context);
    await seedHomeCare(context);
    await seedLabResults(context);
    await seedPharmacies(context);
    await seedLibrary(context);
  });
}
