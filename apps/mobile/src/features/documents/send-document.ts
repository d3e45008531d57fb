import { buildRoutePath, parseErrorResponse } from '@portal/contract/api-client';
import { buildUploadFields, type DocumentDetails } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import type { TransferControls } from '../../ports/file-transfer';
import type { PortalDependencies } from '../../ports/portal-dependencies';
import { runTransfer } from './run-transfer';

export interface DocumentUpload {
  /** Becomes the document's id. Sending it again creates no second document. */
  id: string;
  profileId: string;
  details: DocumentDetails;
}

/** Uploads the file at `fileUri`. Rejects with an `ApiError` for every failure. */
export async function sendDocument(
  { apiBaseUrl, fileTransfer }: Pick<PortalDependencies, 'apiBaseUrl' | 'fileTransfer'>,
  token: string,
  { id, profileId, details, fileUri }: DocumentUpload & { fileUri: string },
  controls?: Partial<TransferControls>,
): Promise<void> {
  const url = apiBaseUrl + buildRoutePath(routes.uploadDocument, { params: { profileId } });
  const fields = buildUploadFields(id, details);

  const { status, body } = await runTransfer(
    (transferControls) =>
      fileTransfer.uploadFile({ url, token, fields, fileUri, ...transferControls }),
    controls,
  );
  if (status !== 200) throw parseErrorResponse(status, body);
}
