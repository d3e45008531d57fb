import { routes } from '@portal/contract/route-table';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';

export type ExportFormat = 'fhir' | 'csv';

// Android lists the apps that declare the MIME type, and few declare application/fhir+json.
const MIME_TYPES: Record<ExportFormat, string> = { fhir: 'application/json', csv: 'text/csv' };

/** Downloads an export straight to a file, which may not fit in memory, and shares that file. */
export function useRecordExport(): AsyncAction<ExportFormat> & { cancelExport: () => void } {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { localFiles, shareSheet } = useDependencies();
  const { api, lockExemptions } = useSession();
  const { id: profileId } = useSelectedProfile();
  const abortControllerRef = useRef<AbortController>(null);

  // The share sheet must not open after the user has left the screen or the profile.
  useEffect(() => () => abortControllerRef.current?.abort(), [profileId]);

  function downloadExport(
    format: ExportFormat,
    transfer: { fileUri: string; signal: AbortSignal },
  ): Promise<void> {
    const params = { profileId };
    return format === 'fhir'
      ? api.downloadFile(routes.exportFhirBundle, { params }, transfer)
      : api.downloadFile(routes.exportIndicatorCsv, { params, query: { language } }, transfer);
  }

  const exportAction = useAsyncAction(async (format: ExportFormat) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // A fixed name makes each export replace the previous one.
    const fileName = t(`recordExport.formats.${format}.fileName`);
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
