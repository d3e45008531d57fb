import { routes } from '@portal/contract/route-table';
import { useTranslation } from 'react-i18next';
import { useSharedDownload, type SharedDownload } from '../../api/use-shared-download';
import { useLanguage } from '../../i18n/language-provider';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';

export type ExportFormat = 'archive' | 'fhir' | 'csv';

// Android lists the apps that declare the MIME type, and few declare application/fhir+json.
const MIME_TYPES: Record<ExportFormat, string> = {
  archive: 'application/zip',
  fhir: 'application/json',
  csv: 'text/csv',
};

export function useRecordExport(): SharedDownload<ExportFormat> {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();

  function downloadExport(
    format: ExportFormat,
    transfer: { fileUri: string; signal: AbortSignal },
  ): Promise<void> {
    const params = { profileId };
    if (format === 'fhir') return api.downloadFile(routes.exportFhirBundle, { params }, transfer);

    const route = format === 'archive' ? routes.exportRecordArchive : routes.exportIndicatorCsv;
    return api.downloadFile(route, { params, query: { language } }, transfer);
  }

  return useSharedDownload((format: ExportFormat) => ({
    baseName: t(`recordExport.formats.${format}.fileName`),
    mimeType: MIME_TYPES[format],
    downloadFile: (transfer) => downloadExport(format, transfer),
  }));
}
