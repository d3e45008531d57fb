export type VideoCalls = object;
