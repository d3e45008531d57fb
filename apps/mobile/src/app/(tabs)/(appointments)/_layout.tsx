export { ThemedStack as default } from '../../../features/shell/themed-stack';

export const unstable_settings = { anchor: 'appointments/index' };
