import { routes } from '@portal/contract/route-table';
import { defineCollection } from '../../imports/import-collection.ts';
import { listStoredAbsences } from '../appointments/imports/absence-repository.ts';
import { importDoctorAbsences } from '../appointments/imports/import-absences.ts';
import { importAppointments } from '../appointments/imports/import-appointments.ts';
import { importDoctorsWithAppointments } from '../appointments/imports/import-doctors.ts';
import { listStoredAppointments } from '../appointments/imports/import-repository.ts';
import { createCollectionHandlers } from '../clinical-lists/import-clinical-items.ts';
import {
  listStoredDoctors,
  listStoredHospitals,
  listStoredUnits,
} from '../directory/directory-import-repository.ts';
import { importHospitals, importUnits } from '../directory/import-directory.ts';
import { listStoredDocuments } from '../documents/document-import-repository.ts';
import { publishFacilityDocuments } from '../documents/publish-facility-documents.ts';
import { retractFacilityDocuments } from '../documents/retract-facility-documents.ts';
import { fhirBundleImporter } from '../fhir-bundles/import-fhir-bundle.ts';
import { listStoredAreas } from '../home-care/addresses/area-repository.ts';
import { importAreas } from '../home-care/addresses/import-areas.ts';
import {
  listStoredLabPackages,
  listStoredLabTests,
  listStoredServices,
} from '../home-care/catalogue-import-repository.ts';
import {
  importLabPackages,
  importLabTests,
  importServices,
} from '../home-care/import-catalogue.ts';
import { listStoredArticles } from '../library/article-import-repository.ts';
import { importArticles } from '../library/import-articles.ts';
import { importPatients, retractPatients } from '../patients/import-patients.ts';
import { mergePatients } from '../patients/merge-patients.ts';
import { listStoredMerges, listStoredPatients } from '../patients/patient-import-repository.ts';
import { importPharmacies } from '../pharmacies/import-pharmacies.ts';
import { listStoredDuties } from '../pharmacies/pharmacy-repository.ts';
import { importBadges } from '../quizzes/import-badges.ts';
import { importQuizzes } from '../quizzes/import-quizzes.ts';
import { listStoredBadges, listStoredQuestions } from '../quizzes/quiz-import-repository.ts';
import { importSlots, withdrawSlots } from '../slots/publish-slots.ts';
import { listStoredSlots } from '../slots/schedule-repository.ts';
import { importFollowUps, importVisits, retractRecords } from '../visits/import-visits.ts';
import { listStoredFollowUps, listStoredVisits } from '../visits/visit-import-repository.ts';

/** Every import route except that of HL7. The server and the import thread both load this list. */
export const IMPORTERS = [
  fhirBundleImporter,

  defineCollection(routes.importAppointments, {
    importRows: importAppointments,
    listStoredItems: listStoredAppointments,
  }),
  defineCollection(routes.importDoctorAbsences, {
    importRows: importDoctorAbsences,
    listStoredItems: listStoredAbsences,
  }),

  defineCollection(routes.importMedications, createCollectionHandlers('medication')),
  defineCollection(routes.importAllergies, createCollectionHandlers('allergy')),
  defineCollection(routes.importConditions, createCollectionHandlers('condition')),
  defineCollection(routes.importImmunizations, createCollectionHandlers('immunization')),

  defineCollection(routes.importHospitals, {
    importRows: importHospitals,
    listStoredItems: listStoredHospitals,
  }),
  defineCollection(routes.importUnits, {
    importRows: importUnits,
    listStoredItems: listStoredUnits,
  }),
  defineCollection(routes.importDoctors, {
    importRows: importDoctorsWithAppointments,
    listStoredItems: listStoredDoctors,
  }),

  defineCollection(routes.importDocuments, {
    importRows: publishFacilityDocuments,
    listStoredItems: listStoredDocuments,
  }),
  defineCollection(routes.retractDocuments, {
    importRows: retractFacilityDocuments,
    listStoredItems: listStoredDocuments,
  }),

  defineCollection(routes.importLabTests, {
    importRows: importLabTests,
    listStoredItems: listStoredLabTests,
  }),
  defineCollection(routes.importLabPackages, {
    importRows: importLabPackages,
    listStoredItems: listStoredLabPackages,
  }),
  defineCollection(routes.importHomeCareServices, {
    importRows: importServices,
    listStoredItems: listStoredServices,
  }),
  defineCollection(routes.importHomeCareAreas, {
    importRows: importAreas,
    listStoredItems: listStoredAreas,
  }),

  defineCollection(routes.importArticles, {
    importRows: importArticles,
    listStoredItems: listStoredArticles,
  }),

  defineCollection(routes.importPatients, {
    importRows: importPatients,
    listStoredItems: listStoredPatients,
  }),
  defineCollection(routes.retractPatients, {
    importRows: retractPatients,
    listStoredItems: listStoredPatients,
  }),
  defineCollection(routes.mergePatients, {
    importRows: mergePatients,
    listStoredItems: listStoredMerges,
  }),

  defineCollection(routes.importPharmacies, {
    importRows: importPharmacies,
    listStoredItems: listStoredDuties,
  }),

  defineCollection(routes.importQuizzes, {
    importRows: importQuizzes,
    listStoredItems: listStoredQuestions,
  }),
  defineCollection(routes.importBadges, {
    importRows: importBadges,
    listStoredItems: listStoredBadges,
  }),

  defineCollection(routes.importSlots, {
    importRows: importSlots,
    listStoredItems: listStoredSlots,
  }),
  defineCollection(routes.withdrawSlots, {
    importRows: withdrawSlots,
    listStoredItems: listStoredSlots,
  }),

  defineCollection(routes.importVisits, {
    importRows: importVisits,
    listStoredItems: listStoredVisits,
  }),
  defineCollection(routes.importFollowUps, {
    importRows: importFollowUps,
    listStoredItems: listStoredFollowUps,
  }),
  defineCollection(routes.retractVisits, {
    importRows: (context, rows) => retractRecords(context, 'visits', rows),
    listStoredItems: listStoredVisits,
  }),
  defineCollection(routes.retractFollowUps, {
    importRows: (context, rows) => retractRecords(context, 'followUps', rows),
    listStoredItems: listStoredFollowUps,
  }),
];
