const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: `^${from}/` },
  to: {
    path: '^(packages|backend|mobile|admin|bench|e2e)/',
    pathNot: `^(${[from, ...allowed].join('|')})/`,
  },
});

/** Imports run one way: apps use packages, `client` uses `contracts`, and the rest stand alone. */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...['contracts', 'city', 'planner'].map((name) =>
      only(`${name}-stands-alone`, `packages/${name}`, []),
    ),
    only('client-uses-contracts', 'packages/client', ['packages/contracts']),
    only('backend-uses-packages', 'backend', ['packages/(contracts|city|planner)']),
    ...['mobile', 'admin'].map((app) =>
      only(`${app}-uses-client`, app, ['packages/(contracts|client)']),
    ),
    {
      name: 'no-framework-in-algorithms',
      severity: 'error',
      from: { path: '^packages/(city|planner)/' },
      to: { path: 'node_modules/(@nestjs|@prisma)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^backend/src/generated/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['source', 'require', 'default'],
    },
  },
};
