import type { ScreenPrivacy } from '../ports/screen-privacy';

export const deviceScreenPrivacy: ScreenPrivacy = {};
