import type { VideoCalls } from '../../src/ports/video-calls';

export const previewVideoCalls: VideoCalls = {};
