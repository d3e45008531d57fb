import type { VideoCalls } from '../ports/video-calls';

export const deviceVideoCalls: VideoCalls = {};
