// Lowest first. An area imports only from the floors below its own.
const SERVER_FLOORS = [
  ['ports'],
  ['platform', 'adapters'],
  ['accounts'],
  ['ledger', 'media', 'notifications'],
  ['wallets', 'chat'],
  ['payments', 'shops'],
  ['orders', 'circles', 'rooms', 'transfers'],
  ['auctions', 'sales'],
  ['profile'],
  ['operator'],
];

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

const floorRules = SERVER_FLOORS.flatMap((floor, height) =>
  floor.map((area) => {
    const allowed = [area, ...SERVER_FLOORS.slice(0, height).flat()];
    return forbid(`${area}-imports-downward`, `^server/src/${area}/`, {
      path: '^server/',
      pathNot: `^server/src/(${allowed.join('|')})/`,
    });
  }),
);

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true }),
    forbid('own-imports-resolve', '', { couldNotResolve: true, path: '^(\\.|@/|@zagaye/)' }),
    forbid('contract-stands-alone', '^contract/', { path: '^(server|mobile|dev|test)/' }),
    forbid('contract-does-no-io', '^contract/', { dependencyTypes: ['core'] }),
    forbid('server-ships-alone', '^server/', { path: '^(mobile|dev|test)/' }),
    forbid('app-ships-alone', '^mobile/', { path: '^(server|dev|test)/' }),
    forbid('dev-needs-no-tests', '^dev/', { path: '^test/' }),
    forbid('areas-see-only-ports', '^server/src/(?!adapters/)[^/]+/', {
      path: '^server/src/adapters/',
    }),
    forbid('services-know-no-screens', '^mobile/services/', {
      path: '^mobile/(screens|components|navigation|hooks|store)/',
    }),
    forbid('kit-knows-no-data', '^mobile/(theme|components/ui|components/shared)/', {
      path: '^mobile/(screens|navigation|store)/',
    }),
    ...floorRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev|mobile)/(\\.expo|\\.data|dist)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
