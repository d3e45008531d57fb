/** The values that bind a provider's response to the browser that started the sign-in. */
export interface SignInChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface StaffIdentity {
  issuer: string;
  subject: string;
  name: string;
  /** In lower case. Null when the provider sends none, or marks it as unverified. */
  email: string | null;
  /** The values of the roles claim, which can include the roles of other applications. */
  roleNames: string[];
}

/** The hospital's OpenID Connect provider. Both methods reject when it cannot be reached. */
export interface IdentityProvider {
  buildSignInUrl: (redirectUri: string, checks: SignInChecks) => Promise<string>;
  /** `callbackUrl` is `redirectUri` with the provider's query. Rejects an invalid response too. */
  verifySignIn: (callbackUrl: URL, checks: SignInChecks) => Promise<StaffIdentity>;
}
