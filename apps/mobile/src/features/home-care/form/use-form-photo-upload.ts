import type { DocumentDetails } from '@portal/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedProfile } from '../../../session/profile-context';
import { useSession } from '../../../session/session-context';
import { sendDocument } from '../../documents/send-document';
import type { SelectedFile } from '../../documents/use-file-selection';
import { usePhoneDate } from '../../../time/use-phone-date';

interface FormPhotoUpload {
  /** Stores the photo in the selected profile's records. Does nothing when there is no photo. */
  uploadPhoto: () => Promise<void>;
  uploadedFraction: number;
}

export function useFormPhotoUpload(photo: SelectedFile | null): FormPhotoUpload {
  const { t } = useTranslation();
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  const date = usePhoneDate();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function uploadPhoto(): Promise<void> {
    if (!photo) return;

    const details: DocumentDetails = {
      category: 'other',
      date,
      facility: t('shell.tabs.homeCare'),
      note: t('homeCare.types.formUpload'),
      title: '',
      rxNames: [],
    };
    const upload = { id: photo.documentId, profileId, fileUris: [photo.uri], details };
    await sendDocument(api, upload, { onProgress: setUploadedFraction });
  }

  return { uploadPhoto, uploadedFraction };
}
