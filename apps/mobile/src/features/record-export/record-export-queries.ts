import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';

export type ExportFormat = 'archive' | 'fhir' | 'csv';

// Android lists the apps that declare the MIME type, and few declare application/fhir+json.
const MIME_TYPES: Record<ExportFormat, string> = {
  archive: 'application/zip',
  fhir: 'application/json',
  csv: 'text/csv',
};

const MAX_NAME_PREFIX_LENGTH = 60;

/** Starts with `patientName`, so that the saved files of a family do not replace each other. */
function buildFileName(patientName: string, baseName: string): string {
  const words = normalizeSearchText(patientName)
    .slice(0, MAX_NAME_PREFIX_LENGTH)
    .match(/[a-z\d]+/g);
  return [...(words ?? []), baseName].join('-');
}

/** Downloads an export straight to a file, which may not fit in memory, and shares that file. */
export function useRecordExport(): AsyncAction<ExportFormat> & { cancelExport: () => void } {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { localFiles, shareSheet } = useDependencies();
  const { api, lockExemptions } = useSession();
  const { id: profileId, name } = useSelectedProfile();
  const abortControllerRef = useRef<AbortController>(null);

  // The share sheet must not open after the user has left the screen or the profile.
  useEffect(() => () => abortControllerRef.current?.abort(), [profileId]);

  function downloadExport(
    format: ExportFormat,
    transfer: { fileUri: string; signal: AbortSignal },
  ): Promise<void> {
    const params = { profileId };
    if (format === 'fhir') return api.downloadFile(routes.exportFhirBundle, { params }, transfer);

    const route = format === 'archive' ? routes.exportRecordArchive : routes.exportIndicatorCsv;
    return api.downloadFile(route, { params, query: { language } }, transfer);
  }

  const exportAction = useAsyncAction(async (format: ExportFormat) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // A fixed name makes each export replace the previous one.
    const fileName = buildFileName(name, t(`recordExport.formats.${format}.fileName`));
    const fileUri = localFiles.prepareFileUri({ area: 'downloads', profileId, fileName });

    try {
      await downloadExport(format, { fileUri, signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
    if (signal.aborted) return;

    await lockExemptions.runExempt(() =>
      shareSheet.shareFile({ uri: fileUri, mimeType: MIME_TYPES[format] }),
    );
  });

  return { ...exportAction, cancelExport: () => abortControllerRef.current?.abort() };
}
