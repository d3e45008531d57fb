import {
  buildUploadFields,
  type DocumentDetails,
  type PatientDocument,
} from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import type { SessionClient } from '../../api/session-client';
import type { TransferControls } from '../../ports/file-transfer';

export interface DocumentUpload {
  /** Becomes the document's id. Sending it again creates no second document. */
  id: string;
  profileId: string;
  details: DocumentDetails;
}

export function sendDocument(
  api: SessionClient,
  { id, profileId, details, fileUris }: DocumentUpload & { fileUris: string[] },
  controls: Partial<TransferControls>,
): Promise<PatientDocument> {
  return api.uploadFile(
    routes.uploadDocument,
    { params: { profileId } },
    { fields: buildUploadFields(id, details), fileUris, ...controls },
  );
}
