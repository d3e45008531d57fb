import {
  homeVisitDetailsSchema,
  type HomeCareType,
  type NewHomeCareRequest,
} from '@portal/contract/home-care';
import type { CatalogueItem } from '@portal/contract/home-care-catalogue';
import { createContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useRequiredContext } from '../../../react/use-required-context';
import type { FileSelection } from '../../documents/use-file-selection';
import type { TrackUpload } from './discarded-photo-removal';

// Empty, or 7 to 15 digits. The server checks the number against its region's numbering plan.
const CONTACT_PHONE_PATTERN = /^$|^(\D*\d){7,15}\D*$/;

export const requestDraftSchema = homeVisitDetailsSchema.extend({
  // Every attempt sends the same id, so a retry after a lost response stores no second request.
  id: z.string(),
  items: z.array(z.custom<CatalogueItem>()),
  contactPhone: z.string().trim().regex(CONTACT_PHONE_PATTERN),
  followUpId: z.string().optional(),
});
export type RequestDraft = z.infer<typeof requestDraftSchema>;

interface RequestForm {
  type: HomeCareType;
  form: UseFormReturn<RequestDraft>;
  /** The doctor's form. It is uploaded when the request is sent. */
  photoSelection: FileSelection;
  trackUpload: TrackUpload;
  allowLeaving: () => void;
}

export const RequestFormContext = createContext<RequestForm | null>(null);

export function useRequestForm(): RequestForm {
  return useRequiredContext(RequestFormContext, 'RequestFormProvider');
}

export function buildRequestBody(
  type: HomeCareType,
  { items, contactPhone, followUpId, ...fields }: RequestDraft,
  formDocumentId = '',
): NewHomeCareRequest {
  const details = { ...fields, contactPhone: contactPhone || undefined };
  const codes = items.map((item) => item.code);
  const [firstCode = ''] = codes;

  switch (type) {
    case 'labPackage':
      return { ...details, type, packageCode: firstCode };
    case 'customPackage':
      return { ...details, type, testCodes: codes, followUpId };
    case 'formUpload':
      return { ...details, type, formDocumentId };
    default:
      return { ...details, type, serviceCode: firstCode };
  }
}
