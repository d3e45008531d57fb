module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-cycles-between-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^apps/[^/]+/src/features/[^/]+$' },
      to: { circular: true },
    },
    {
      name: 'source-does-not-import-dev-or-test',
      severity: 'error',
      from: {
        path: ['^(apps|packages)/[^/]+/src/', '^apps/mobile/[^/]+\\.tsx?$'],
        pathNot: '^packages/test-support/',
      },
      to: { path: ['^(apps|packages)/[^/]+/(dev|test)/', '^packages/test-support/'] },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: {
        path: '^apps/[^/]+/src/',
        pathNot: ['/src/adapters/', '^apps/server/src/(main|after-restore)\\.ts$'],
      },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
    {
      name: 'apps-do-not-import-each-other',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'packages-do-not-import-apps',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'shared-directories-do-not-import-features',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/[^/]+/', pathNot: '/src/(features|app)/' },
      to: { path: '^apps/[^/]+/src/features/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|node_modules|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
