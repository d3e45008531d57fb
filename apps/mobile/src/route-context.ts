// Only Metro implements require.context, so tests build the same context from the directory.
export const routeContext = require.context('./app', true, /\.tsx$/);
