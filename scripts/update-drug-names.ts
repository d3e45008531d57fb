// Replaces the app's bundled drug names with the current prescribable RxNorm list.
// Usage: npm run update-drug-names -- [--url <RxNav URL>] [--output <JSON file>]
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_DRUG_NAME_LENGTH, type DrugName } from '@portal/contract/drug-names';
import { MINUTE_MS } from '@portal/contract/durations';
import { format, resolveConfig } from 'prettier';
import { parseRxNavResponse } from './rxnav-response.ts';

const RXNAV_URL = 'https://rxnav.nlm.nih.gov/REST/Prescribe/allconcepts.json?tty=IN+PIN+MIN+BN+SCD';
const BUNDLED_LIST_PATH = path.join(
  import.meta.dirname,
  '../apps/mobile/src/features/documents/drug-names.json',
);
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

async function downloadDrugNames(url: string): Promise<DrugName[]> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The response has status=${response.status}`);

  return parseRxNavResponse(await response.text());
}

async function updateDrugNames(url: string, outputPath: string): Promise<void> {
  const allDrugs = await downloadDrugNames(url);
  const drugs = allDrugs
    .filter((drug) => drug.name.length <= MAX_DRUG_NAME_LENGTH)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));

  const formatOptions = { ...(await resolveConfig(BUNDLED_LIST_PATH)), parser: 'json' };
  const temporaryPath = `${outputPath}.tmp`;
  await writeFile(temporaryPath, await format(JSON.stringify(drugs), formatOptions));
  await rename(temporaryPath, outputPath);

  const skippedCount = allDrugs.length - drugs.length;
  console.log(`Wrote ${drugs.length} names to ${outputPath}`);
  console.log(`Skipped ${skippedCount} names longer than ${MAX_DRUG_NAME_LENGTH} characters`);
}

const { values: options } = parseArgs({
  options: {
    url: { type: 'string', default: RXNAV_URL },
    output: { type: 'string', default: BUNDLED_LIST_PATH },
  },
});

try {
  await updateDrugNames(options.url, options.output);
} catch (error) {
  console.error(`The list is unchanged. The update from ${options.url} failed: ${String(error)}`);
  process.exitCode = 1;
}
