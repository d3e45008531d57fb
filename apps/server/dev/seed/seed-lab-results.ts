import type { FhirResource } from '@portal/contract/fhir-bundles';
import { routes } from '@portal/contract/route-table';
import {
  buildHl7Concept,
  buildLoincConcept,
} from '../../src/features/record-export/fhir-elements.ts';
import { UCUM_SYSTEM } from '../../src/fhir/element-schemas.ts';
import { getClinicDate } from './clinic-date.ts';
import { SAMPLE_PANELS, type SamplePanel } from './sample-lab-panels.ts';
import type { SeedContext } from './seed-context.ts';

const CRITICAL_HIGH = buildHl7Concept('v3-ObservationInterpretation', 'HH');

function buildQuantity(value: number | undefined, unit: string): object | undefined {
  return value === undefined ? undefined : { value, unit, system: UCUM_SYSTEM, code: unit };
}

function buildPanelResources(panel: SamplePanel, firstSeedDate: string): FhirResource[] {
  return panel.dayOffsets.flatMap((dayOffset, valueIndex) => {
    const commonElements = {
      status: 'final',
      subject: {
        identifier: { type: buildHl7Concept('v2-0203', 'MR'), value: panel.patientNumber },
      },
      effectiveDateTime: `${getClinicDate(firstSeedDate, dayOffset)}T06:30:00Z`,
    };
    const observations = panel.tests.map(
      ({ loinc, name, unit, low, high, criticalHigh = Infinity, values }) => ({
        ...commonElements,
        resourceType: 'Observation',
        id: `${panel.loinc}.${loinc}.${valueIndex}`,
        code: buildLoincConcept(loinc, name),
        valueQuantity: buildQuantity(values[valueIndex], unit),
        interpretation: Number(values[valueIndex]) > criticalHigh ? [CRITICAL_HIGH] : undefined,
        referenceRange: [{ low: buildQuantity(low, unit), high: buildQuantity(high, unit) }],
      }),
    );
    const report = {
      ...commonElements,
      resourceType: 'DiagnosticReport',
      id: `${panel.loinc}.${valueIndex}`,
      category: [buildHl7Concept('v2-0074', 'LAB')],
      code: buildLoincConcept(panel.loinc, panel.name),
      result: observations.map(({ id }) => ({ reference: `Observation/${id}` })),
    };
    return [report, ...observations];
  });
}

export async function seedLabResults({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const resources = SAMPLE_PANELS.flatMap((panel) => buildPanelResources(panel, firstSeedDate));

  await backOffice.callRoute(routes.importFhirBundle, {
    query: {},
    body: { resourceType: 'Bundle', entry: resources.map((resource) => ({ resource })) },
  });
}
