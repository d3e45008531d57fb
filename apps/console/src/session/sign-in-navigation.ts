import { routes } from '@portal/contract/route-table';
import { BASE_URL } from '../api/api.ts';

const SIGN_IN_URL = BASE_URL + routes.startStaffSignIn.path;
const RETURN_PATH_KEY = 'console-return-path';
const SIGN_IN_TAB_KEY = 'console-sign-in-tab';

export function getReturnPath(): string {
  return sessionStorage.getItem(RETURN_PATH_KEY) ?? '/';
}

export function startSignIn(returnPath: string): void {
  sessionStorage.setItem(RETURN_PATH_KEY, returnPath);
  location.assign(SIGN_IN_URL);
}

/** Signs in without unloading this tab. The new tab starts with a copy of `sessionStorage`. */
export function openSignInTab(): void {
  sessionStorage.setItem(SIGN_IN_TAB_KEY, 'true');
  window.open(SIGN_IN_URL);
  sessionStorage.removeItem(SIGN_IN_TAB_KEY);
}

export function isSignInTab(): boolean {
  return sessionStorage.getItem(SIGN_IN_TAB_KEY) !== null;
}
