import { buildRoutePath } from '@portal/contract/api-client';
import { BYTE_ORDER_MARK, CSV_FORMATS } from '@portal/contract/csv-format';
import type { Language } from '@portal/contract/fields';
import { listImportFields, type ImportField } from '@portal/contract/import-fields';
import { IMPORT_MEDIA_TYPES, type ImportRouteDefinition } from '@portal/contract/import-route';
import type { RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import { saveFile, transferFile } from '../../api/file-transfer.ts';

export const IMPORT_ROUTES: ImportRouteDefinition[] = Object.values(routes).filter(
  (route) => 'collection' in route,
);

/** The result of any collection. Only `appointments` has `clashes`. */
export type FileResult = RouteOutput<typeof routes.importAppointments>;

export interface ImportFile {
  name: string;
  /** A copy, so that what is applied is what was checked, even if the file is saved again. */
  content: ArrayBuffer;
  contentType: string;
}

/** `file.type` is not used, because Windows reports a CSV file as an Excel workbook. */
export async function readImportFile(file: File, encoding: string): Promise<ImportFile> {
  const isWorkbook = file.name.toLowerCase().endsWith('.xlsx');

  return {
    name: file.name,
    content: await file.arrayBuffer(),
    contentType: isWorkbook
      ? IMPORT_MEDIA_TYPES.xlsx
      : `${IMPORT_MEDIA_TYPES.csv}; charset=${encoding}`,
  };
}

export async function sendImportFile(
  route: ImportRouteDefinition,
  { content, contentType }: ImportFile,
  query: { dryRun: boolean },
): Promise<FileResult> {
  const response = await transferFile(buildRoutePath(route, { query }), {
    method: route.method,
    headers: { 'content-type': contentType },
    body: content,
  });
  return JSON.parse(await response.text()) as FileResult;
}

/** The key columns come first, and then the required ones. */
export function listColumns(route: ImportRouteDefinition): ImportField[] {
  const getRank = ({ isKey, isRequired }: ImportField): number =>
    Number(isKey) + Number(isRequired);

  return listImportFields(route).toSorted((first, second) => getRank(second) - getRank(first));
}

export function saveTemplate(route: ImportRouteDefinition, language: Language): void {
  const header = listColumns(route)
    .map(({ field }) => field)
    .join(CSV_FORMATS[language].delimiter);

  saveFile(
    `${route.collection}.csv`,
    new Blob([`${BYTE_ORDER_MARK}${header}\r\n`], { type: IMPORT_MEDIA_TYPES.csv }),
  );
}
