import { addDays } from '@portal/contract/calendar-dates';
import type { PharmacyImport } from '@portal/contract/pharmacies';
import { routes } from '@portal/contract/route-table';
import type { Configuration } from '../../configuration.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { parseFacilityPhoneNumber } from '../../text/phone-numbers.ts';
import { listStoredDuties, upsertDuties, type PharmacyDuty } from './pharmacy-repository.ts';

function convertToDuties(
  configuration: Configuration,
  rows: ImportRow<PharmacyImport>[],
): PharmacyDuty[] {
  const converter = new ImportTimeConverter(configuration.TIME_ZONE);
  const duties = rows.map(({ rowNumber: row, item: { startTime, endTime, ...duty } }) => {
    const endDate = endTime > startTime ? duty.dutyDate : addDays(duty.dutyDate, 1);

    return {
      ...duty,
      // A duty list comes from a third party, so one unusual number does not reject it.
      phone: parseFacilityPhoneNumber(duty.phone, configuration.PHONE_NUMBER_REGION) ?? duty.phone,
      startsAt: converter.convertTime(duty.dutyDate, startTime, { row, field: 'startTime' }),
      endsAt: converter.convertTime(endDate, endTime, { row, field: 'endTime' }),
    };
  });
  assertNoImportErrors(converter.errors);

  return duties;
}

export async function importPharmacies(
  { transaction, clock, configuration }: ImportContext,
  partialRows: PartialRow<PharmacyImport, 'code' | 'dutyDate'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'pharmacyDuties',
    routes.importPharmacies,
    partialRows,
    listStoredDuties,
  );

  await upsertDuties(transaction, 'backOffice', convertToDuties(configuration, rows), clock.now());
}
