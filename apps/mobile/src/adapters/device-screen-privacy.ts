import * as ScreenCapture from 'expo-screen-capture';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ScreenPrivacy } from '../ports/screen-privacy';

const MAX_BLUR_INTENSITY = 1;

let secureFlagRequestCount = 0;

function enableBlur(): () => void {
  void ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Sets FLAG_SECURE, which blanks the app switcher and also blocks screenshots. */
function enableSecureFlag(): () => void {
  // A recreated activity needs the flag again, and the library ignores a key that is still active.
  secureFlagRequestCount += 1;
  const key = `app-switcher-${secureFlagRequestCount}`;

  void ScreenCapture.preventScreenCaptureAsync(key);
  return () => void ScreenCapture.allowScreenCaptureAsync(key);
}

export const deviceScreenPrivacy: ScreenPrivacy = {
  enableAppSwitcherProtection: Platform.OS === 'ios' ? enableBlur : enableSecureFlag,
  // On Android, viewers and pickers are other apps, outside this app's window.
  WindowOverlay: Platform.OS === 'ios' ? FullWindowOverlay : Fragment,
};
