import type { ScreenPrivacy } from '../../src/ports/screen-privacy';

export const previewScreenPrivacy: ScreenPrivacy = {};
