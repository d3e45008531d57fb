import { routes } from '@portal/contract/route-table';

export function createSignInRequests({ publicApi }) {
  return {
    sendCodeRequest: (body) => publicApi.callRoute(routes.requestSignInCode, { body }),
    submitCode: (body) => publicApi.callRoute(routes.createSession, { body }),
  };
}
