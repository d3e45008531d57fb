import { addDays } from '@portal/contract/calendar-dates';
import type { AllergyStatement, ClinicalItem } from '@portal/contract/clinical-lists';
import { isCurrentItem, type ClinicalStatus } from '@portal/contract/clinical-status';
import type { SummaryPeriod } from '@portal/contract/health-summary';
import type { IndicatorStatistics } from '@portal/contract/indicator-statistics';
import type { IndicatorChart, IndicatorEntry } from '@portal/contract/indicators';
import type { Database } from '../../database/database.ts';
import type { ReadingProfile } from '../../profiles/record-visibility.ts';
import { findAllergyStatement } from '../clinical-lists/clinical-item-repository.ts';
import { listClinicalItems } from '../clinical-lists/list-clinical-items.ts';
import { DAY_COUNT_BY_RANGE, listDayPoints } from '../indicators/chart-repository.ts';
import { listLatestEntries } from '../indicators/indicator-repository.ts';
import { getStatisticsAndTarget } from '../indicators/statistics-repository.ts';
import { getFlaggedResults, type FlaggedResults } from '../lab-results/flagged-value-repository.ts';
import {
  findLastVisit,
  getPatientDetails,
  listOpenFollowUps,
  type LastVisit,
  type OpenFollowUp,
  type PatientDetails,
} from './summary-repository.ts';

/** Such a medicine is neither current nor over, so a prescriber needs to know of it. */
const PENDING_MEDICATION_STATUSES: ClinicalStatus[] = ['onHold', 'scheduled', 'planned', 'unknown'];

/** Two pages have no room for more rows of one section. */
export const MAX_SECTION_ROW_COUNT = 80;

export interface SummaryIndicator extends Pick<IndicatorChart, 'points' | 'target'> {
  latest: IndicatorEntry;
  statistics: IndicatorStatistics;
}

export interface SummaryData {
  patient: PatientDetails;
  startDate: string;
  today: string;
  lastVisit: LastVisit | undefined;
  allergies: ClinicalItem[];
  allergyStatement: AllergyStatement;
  medications: ClinicalItem[];
  pendingMedications: ClinicalItem[];
  conditions: ClinicalItem[];
  indicators: SummaryIndicator[];
  labResults: FlaggedResults;
  followUps: OpenFollowUp[];
}

function getStartDate(period: SummaryPeriod, today: string, lastVisit?: LastVisit): string {
  if (period === 'sinceLastVisit') return lastVisit?.date ?? getStartDate('threeMonths', today);
  return addDays(today, 1 - DAY_COUNT_BY_RANGE[period]);
}

/** The app promises that the user's notes are never shared with a doctor. */
function removeUserNote(item: ClinicalItem): ClinicalItem {
  return item.source === 'user' ? { ...item, note: '' } : item;
}

async function listIndicators(
  database: Database,
  profile: ReadingProfile,
  startDate: string,
): Promise<SummaryIndicator[]> {
  const indicators = [];

  for (const latest of await listLatestEntries(database, profile)) {
    const { statistics, target } = await getStatisticsAndTarget(database, profile, latest.type, {
      startDate,
      previousStartDate: startDate,
    });
    if (!statistics?.count) continue;

    const points = await listDayPoints(database, profile, latest.type, startDate);
    indicators.push({ latest, statistics, target, points });
  }
  return indicators;
}

export async function readSummaryData(
  database: Database,
  profile: ReadingProfile,
  period: SummaryPeriod,
  today: string,
): Promise<SummaryData> {
  const lastVisit = await findLastVisit(database, profile, today);
  const startDate = getStartDate(period, today, lastVisit);

  const items = await listClinicalItems(
    database,
    profile,
    ['allergy', 'medication', 'condition'],
    today,
  );
  const {
    allergy = [],
    medication = [],
    condition = [],
  } = Object.groupBy(items.map(removeUserNote), ({ kind }) => kind);

  return {
    patient: await getPatientDetails(database, profile),
    startDate,
    today,
    lastVisit,
    allergies: allergy,
    allergyStatement: await findAllergyStatement(database, profile),
    medications: medication.filter(isCurrentItem),
    pendingMedications: medication.filter(({ status }) =>
      PENDING_MEDICATION_STATUSES.includes(status),
    ),
    conditions: condition.filter(isCurrentItem),
    indicators: await listIndicators(database, profile, startDate),
    labResults: await getFlaggedResults(database, profile, startDate, MAX_SECTION_ROW_COUNT),
    followUps: await listOpenFollowUps(database, profile, startDate),
  };
}
