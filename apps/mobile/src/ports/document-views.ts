export type DocumentViews = object;
