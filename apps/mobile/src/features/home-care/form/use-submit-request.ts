import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type { HomeCareRequest, NewHomeCareRequest } from '@portal/contract/home-care';
import type { Total } from '@portal/contract/payments';
import { routes } from '@portal/contract/route-table';
import { useCheckedAction, type CheckedAction } from '../../../api/use-checked-action';
import { useAsyncAction } from '../../../react/use-async-action';
import { useIsMountedRef } from '../../../react/use-is-mounted-ref';
import { useSelectedProfile } from '../../../session/profile-context';
import { usePaymentSender } from '../home-care-queries';
import type { PaymentInterruption } from '../payment-state';

interface Submission {
  body: NewHomeCareRequest;
  /** The total that the user agreed to pay now. Without it, the request is only stored. */
  agreedTotal?: Total;
}

interface SubmissionOptions {
  uploadPhoto: () => Promise<void>;
  onStored: (interruption?: PaymentInterruption) => void;
}

type CreationResult = HomeCareRequest | 'alreadyStored';

/** Uploads the photo, stores the request and pays it. No further step starts once the user has left. */
export function useSubmitRequest({
  uploadPhoto,
  onStored,
}: SubmissionOptions): CheckedAction<Submission> {
  const { id: profileId } = useSelectedProfile();
  const sendPayment = usePaymentSender();
  const isMountedRef = useIsMountedRef();

  async function createRequest(api: ApiClient, { body }: Submission): Promise<CreationResult> {
    try {
      return await api.callRoute(routes.createHomeCareRequest, { params: { profileId }, body });
    } catch (error) {
      // An earlier attempt was stored unnoticed, and the user has edited the form since.
      if (hasErrorCode(error, 'id_conflict')) return 'alreadyStored';
      throw error;
    }
  }

  async function payIfAgreed(
    request: HomeCareRequest,
    agreedTotal: Total | undefined,
  ): Promise<PaymentInterruption | undefined> {
    if (!agreedTotal || request.status !== 'awaitingPayment') return undefined;
    if (request.price !== agreedTotal.price || request.currency !== agreedTotal.currency)
      return 'priceChanged';

    try {
      await sendPayment(request);
      return undefined;
    } catch {
      // The form closes after a failure too, because sending it again could store a second request.
      return 'error';
    }
  }

  const creation = useCheckedAction<Submission, CreationResult>({
    change: { topic: 'homeCare', profileId },
    sendRequest: createRequest,
    readRecord: (api, { body }) =>
      api.callRoute(routes.getHomeCareRequest, { params: { profileId, requestId: body.id } }),
    onSuccess: async (result, { agreedTotal }) => {
      if (!isMountedRef.current) return;
      onStored(result === 'alreadyStored' ? result : await payIfAgreed(result, agreedTotal));
    },
  });

  const upload = useAsyncAction(async (submission: Submission) => {
    await uploadPhoto();
    if (isMountedRef.current) creation.start(submission);
  });

  return {
    start: upload.start,
    isPending: upload.isPending || creation.isPending,
    isChecking: creation.isChecking,
    error: upload.isPending ? null : (upload.error ?? creation.error),
  };
}
