import type { RunningServer } from '../../src/start-server.ts';
import { runAsDemoUser } from './seed-demo-account.ts';
import { seedAccess } from './seed-access.ts';
import { seedAppointments } from './seed-appointments.ts';
import { seedCardsAndReminders } from './seed-cards-and-reminders.ts';
import { seedClinicalLists } from './seed-clinical-lists.ts';
import { seedConversations } from './seed-conversations.ts';
import { seedDirectory } from './seed-directory.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedFamily } from './seed-family.ts';
import { seedHomeCare, seedHomeCareCatalogue } from './seed-home-care.ts';
import { seedIndicators } from './seed-indicators.ts';
import { seedLabResults } from './seed-lab-results.ts';
import { seedLibrary } from './seed-library.ts';
import { seedPharmacies } from './seed-pharmacies.ts';
import { seedStaffWork } from './seed-staff-work.ts';
import { seedVisits } from './seed-visits.ts';
import { seedWaitlist } from './seed-waitlist.ts';

/**
 * Deniz is treated for high blood pressure and cholesterol, and has a review booked. Her father Kemal
 * has diabetes, a due follow-up and an unread critical result. Her daughter Ada has a cut knee, and
 * the nurse visit to dress it awaits payment. The other results are too old to send a notification.
 * Her husband Emre follows her records from his own account. Cardiology has answered her question,
 * and her renewal request awaits a reply from Internal Medicine.
 */
export function seedSampleData(server: RunningServer): Promise<void> {
  return runAsDemoUser(server, async (context) => {
    await seedDirectory(context);
    await seedFamily(context);
    await seedAppointments(context);
    await seedWaitlist(context);
    await seedHomeCareCatalogue(context);
    await seedVisits(context);
    await seedDocuments(context);
    await seedIndicators(context);
    await seedHomeCare(context);
    await seedLabResults(context);
    await seedAccess(context);
    await seedClinicalLists(context);
    await seedCardsAndReminders(context);
    await seedConversations(context);
    await seedPharmacies(context);
    await seedLibrary(context);
    await seedStaffWork(context);
  });
}
