import { routes } from '@portal/contract/route-table';
import type { SignallingServer } from '@portal/video-call/signalling-channel';
import { useMemo } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSession } from '../../session/session-context';

export function useSignallingServer(profileId: string): SignallingServer {
  const { apiBaseUrl, network } = useDependencies();
  const { api } = useSession();

  return useMemo(
    () => ({
      baseUrl: apiBaseUrl,
      openWebSocket: network.openWebSocket,
      requestCredentials: (callRoomId) =>
        api.callRoute(routes.createPatientRoomToken, { params: { profileId, callRoomId } }),
    }),
    [api, apiBaseUrl, network, profileId],
  );
}
