import type { InputError } from '@portal/contract/errors';
import type { PatientMerge } from '@portal/contract/patients';
import { publishPatientEvent } from '../../events/publish-live-event.ts';
import { addSubjects, type ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { lockImportedRecords } from '../../imports/lock-imported-records.ts';
import {
  findPatientsByNumber,
  type CurrentPatient,
} from '../../imports/patient-number-repository.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import { endUnlinkedReminders } from '../../notifications/reminder-removal.ts';
import {
  linkConfirmedProfiles,
  publishLinkChanges,
} from '../../profiles/link-confirmed-profiles.ts';
import { restoreGrantableLinks } from '../../profiles/patient-link-repository.ts';
import { deleteMergedItemCopies } from '../clinical-lists/fhir/delete-duplicate-items.ts';
import { applyMerges, clearMergedLinks, type ResolvedMerge } from './patient-merge-repository.ts';

/** Deletes the second copy of each report and document that both patients of a merge had. */
export const mergedCopyJob: JobDefinition<{ patientId: string }> = {
  name: 'delete-merged-copies',
};

/** Applies the rows of one import in memory and in order, so that a row sees the earlier ones. */
class MergePlan {
  readonly #patientByNumber: Map<string, CurrentPatient>;
  readonly #survivorById = new Map<string, CurrentPatient>();
  readonly #mergedPatients: CurrentPatient[] = [];

  constructor(patientByNumber: Map<string, CurrentPatient>) {
    this.#patientByNumber = patientByNumber;
  }

  /** Returns the error of a refused merge. A merge that is already in effect adds nothing. */
  addMerge({ patientNumber, mergedPatientNumber }: PatientMerge): InputError | undefined {
    const field = 'mergedPatientNumber';
    const survivor = this.#findPatient(patientNumber);
    const duplicate = this.#findPatient(mergedPatientNumber);

    if (!survivor) {
      return {
        field: 'patientNumber',
        kind: 'unknownRecord',
        message: `No patient has patientNumber=${patientNumber}`,
      };
    }
    // A mistyped number would otherwise redirect the records of the patient who gets it later.
    if (!duplicate)
      return {
        field,
        kind: 'unknownRecord',
        message: `No patient has patientNumber=${mergedPatientNumber}`,
      };

    if (survivor.patientNumber === mergedPatientNumber) {
      return {
        field,
        message: `${mergedPatientNumber} is the current number of patientNumber=${patientNumber}`,
      };
    }
    if (survivor.id === duplicate.id) return undefined;

    if (duplicate.patientNumber !== mergedPatientNumber) {
      return {
        field,
        message: `${mergedPatientNumber} is already merged into patientNumber=${duplicate.patientNumber}`,
      };
    }

    this.#survivorById.set(duplicate.id, survivor);
    this.#mergedPatients.push(duplicate);
    return undefined;
  }

  listMerges(): (ResolvedMerge & { patientNumber: string })[] {
    return this.#mergedPatients.map((duplicate) => {
      const { id: patientId, patientNumber } = this.#getSurvivor(duplicate);
      return {
        patientId,
        patientNumber,
        mergedPatientId: duplicate.id,
        mergedPatientNumber: duplicate.patientNumber,
      };
    });
  }

  #findPatient(patientNumber: string): CurrentPatient | undefined {
    const patient = this.#patientByNumber.get(patientNumber);
    return patient && this.#getSurvivor(patient);
  }

  #getSurvivor(patient: CurrentPatient): CurrentPatient {
    const chainIds: string[] = [];
    let survivor = patient;
    for (
      let next = this.#survivorById.get(patient.id);
      next;
      next = this.#survivorById.get(next.id)
    ) {
      chainIds.push(survivor.id);
      survivor = next;
    }

    // Path compression keeps a long chain from taking quadratic time.
    for (const id of chainIds) this.#survivorById.set(id, survivor);
    return survivor;
  }
}

export async function mergePatients(
  context: ImportContext,
  rows: ImportRow<PatientMerge>[],
): Promise<void> {
  const { transaction, clock } = context;
  const items = rows.map(({ item }) => item);
  const sentNumbers = items.flatMap((item) => [item.patientNumber, item.mergedPatientNumber]);

  await lockImportedRecords(transaction, 'patientMerges', items);

  const plan = new MergePlan(await findPatientsByNumber(transaction, sentNumbers));
  const errors: InputError[] = [];
  for (const { rowNumber, item } of rows) {
    const error = plan.addMerge(item);
    if (error) errors.push({ row: rowNumber, ...error });
  }
  assertNoImportErrors(errors);

  const merges = plan.listMerges();
  const links = await clearMergedLinks(transaction, merges);
  await applyMerges(transaction, merges);
  await restoreGrantableLinks(transaction, links, clock.now());
  await publishLinkChanges(transaction, links);

  // The duplicate may have been the only obstacle to a link.
  const patientNumbers = merges.map((merge) => merge.patientNumber);
  await linkConfirmedProfiles(context, transaction, { patientNumbers });
  await endUnlinkedReminders(context, transaction, links);

  const patientIds = merges.map((merge) => merge.patientId);
  await deleteMergedItemCopies(context, patientIds);

  // A job, because it waits for any FHIR bundle in progress.
  await context.jobQueue.enqueueJobs(
    transaction,
    mergedCopyJob,
    [...new Set(patientIds)].map((patientId) => ({ patientId })),
  );

  await publishPatientEvent(transaction, patientIds, { topic: 'profiles' }, clock.now());
  addSubjects(context, patientIds);
}
