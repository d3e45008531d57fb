import { buildRoutePath, parseErrorResponse, type ApiClient } from '@portal/contract/api-client';
import { ApiError } from '@portal/contract/errors';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import type { MultipartBody, TransferControls } from '../ports/file-transfer';
import type { PortalDependencies } from '../ports/portal-dependencies';
import { runTransfer } from './run-transfer';

interface Transfer extends Partial<TransferControls> {
  fileUri: string;
}

/** The API client with file transfers. A failed download leaves no file. */
export interface SessionClient extends ApiClient {
  uploadFile: <Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
    transfer: Partial<TransferControls> & MultipartBody,
  ) => Promise<RouteOutput<Route>>;
  downloadFile: <Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
    transfer: Transfer,
  ) => Promise<void>;
  /** Sends no token. */
  downloadSignedUrl: (url: string, transfer: Transfer) => Promise<void>;
}

export function createSessionClient(
  dependencies: Pick<PortalDependencies, 'apiBaseUrl' | 'fileTransfer' | 'localFiles'>,
  { callRoute }: ApiClient,
  token: string,
): SessionClient {
  const { apiBaseUrl, fileTransfer, localFiles } = dependencies;

  function buildUrl(route: RouteDefinition, input: object): string {
    return apiBaseUrl + buildRoutePath(route, input);
  }

  /**
   * A native download exposes no error body, and a refused upload can end as a connection
   * reset. This request lets `callRoute` detect and handle an ended session or a lost connection.
   */
  async function checkSession({ signal }: Partial<TransferControls>): Promise<void> {
    if (!signal?.aborted) await callRoute(routes.getAccount, {});
  }

  async function runDownload(
    source: { url: string; token?: string },
    transfer: Transfer,
  ): Promise<void> {
    const { fileUri } = transfer;

    try {
      const { status } = await runTransfer(
        (controls) => fileTransfer.downloadFile({ ...source, fileUri, ...controls }),
        transfer,
      );
      if (status === 404) throw new ApiError('not_found', 'The download has status=404');
      if (status !== 200) throw parseErrorResponse(status, '');
    } catch (error) {
      localFiles.deleteFile(fileUri);
      await checkSession(transfer);
      throw error;
    }
  }

  return {
    callRoute,

    uploadFile: async (route, input, transfer) => {
      const url = buildUrl(route, input);
      const { fields, fileUris } = transfer;

      try {
        const { status, body } = await runTransfer(
          (controls) => fileTransfer.uploadFile({ url, token, fields, fileUris, ...controls }),
          transfer,
        );
        if (status !== 200) throw parseErrorResponse(status, body);
        return JSON.parse(body) as RouteOutput<typeof route>;
      } catch (error) {
        await checkSession(transfer);
        throw error;
      }
    },

    downloadFile: (route, input, transfer) =>
      runDownload({ url: buildUrl(route, input), token }, transfer),

    downloadSignedUrl: (url, transfer) => runDownload({ url }, transfer),
  };
}
