import { addDays } from '@portal/contract/calendar-dates';
import type { PharmacyImport } from '@portal/contract/pharmacies';
import {
  assertNoImportErrors,
  assertUniqueRows,
  type ImportRow,
} from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { upsertDuties } from './pharmacy-repository.ts';

export async function importPharmacies(
  { database, clock, configuration }: ServerDependencies,
  rows: ImportRow<PharmacyImport>[],
): Promise<void> {
  assertUniqueRows(rows, ['code', 'dutyDate']);

  const converter = new ImportTimeConverter(configuration.TIME_ZONE);
  const duties = rows.map(({ rowNumber: row, item: { startTime, endTime, ...duty } }) => {
    const endDate = endTime > startTime ? duty.dutyDate : addDays(duty.dutyDate, 1);

    return {
      ...duty,
      startsAt: converter.convertTime(duty.dutyDate, startTime, { row, field: 'startTime' }),
      endsAt: converter.convertTime(endDate, endTime, { row, field: 'endTime' }),
    };
  });
  assertNoImportErrors(converter.errors);

  await database
    .transaction()
    .execute((transaction) => upsertDuties(transaction, 'backOffice', duties, clock.now()));
}
