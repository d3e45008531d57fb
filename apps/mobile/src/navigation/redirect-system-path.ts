/** Several tabs can show a home care request. Without this, a link would open the first of them. */
export function redirectSystemPath({ path }: { path: string }): string {
  const requestPath = /\/home-care\/.+/.exec(path)?.[0];

  return requestPath ? `/(home-care)${requestPath}` : path;
}
