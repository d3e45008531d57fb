import { buildDrugNameIndex, type DrugName, type DrugNameIndex } from '@portal/contract/drug-names';

let drugNameIndex: DrugNameIndex | undefined;

/** Loads the list on the first call. An import would evaluate the whole RxNorm list at startup. */
export function getDrugNameIndex(): DrugNameIndex {
  drugNameIndex ??= buildDrugNameIndex(require('./drug-names.json') as DrugName[]);
  return drugNameIndex;
}
