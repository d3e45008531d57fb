export { RenderErrorScreen as ErrorBoundary } from '../features/shell/error-screens';
export { RootLayout as default } from '../features/shell/root-layout';

export const unstable_settings = { anchor: '(tabs)' };
