const forbid = (name, from, to, more = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: '/tests/' },
  to: { path: to, ...more },
});

const RUNTIME_ONLY = { dependencyTypesNot: ['type-only'] };
/** A feature, a backend module or a layer. The folders inside one are its own affair. */
const UNITS = '^(mobile/features|backend/modules|mobile|backend)/(?!features$|modules$)[^/]+$';

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: RUNTIME_ONLY },
    },
    {
      name: 'no-cycles-between-folders',
      severity: 'error',
      scope: 'folder',
      from: { path: UNITS },
      to: { path: UNITS, circular: true },
    },
    { name: 'imports-resolve', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbid('source-imports-no-tests', '^(contract|backend|mobile)/', '^[^/]+/tests/'),

    forbid('contract-stands-alone', '^contract/', '^(backend|mobile)/'),
    forbid('backend-knows-no-app', '^backend/', '^mobile/'),
    forbid('app-knows-no-backend', '^mobile/', '^backend/'),

    forbid('routes-are-not-imported', '^mobile/(?!app/)', '^mobile/app/'),
    forbid('features-know-no-providers', '^mobile/features/', '^mobile/providers/'),
    forbid(
      'core-knows-no-feature',
      '^mobile/features/core/',
      '^mobile/(features/(?!core/)|components/)',
    ),
    forbid(
      'analyses-know-no-screen',
      '^mobile/features/analyses/',
      '^mobile/features/(?!(analyses|account|theory|core)/)',
    ),
    forbid(
      'account-knows-no-feature',
      '^mobile/features/account/',
      '^mobile/features/(?!(account|core)/)',
    ),
    forbid(
      'shared-ui-knows-no-feature',
      '^mobile/(components|theme)/',
      '^mobile/(features|providers)/',
    ),
    forbid(
      'theory-is-pure',
      '^mobile/features/theory/',
      '^mobile/(?!features/theory/)|node_modules/(react|expo)',
    ),
    forbid(
      'phone-code-imports-no-web-code',
      '^mobile/(?!.*\\.web\\.tsx?$)',
      '^mobile/.*\\.web\\.tsx?$',
    ),

    forbid('use-cases-know-no-http', '[uU]seCases\\.ts$', '[rR]outes\\.ts$|^backend/http/|fastify'),
    forbid(
      'use-cases-are-given-adapters',
      '[uU]seCases\\.ts$',
      '^backend/services/|repository\\.ts$',
      RUNTIME_ONLY,
    ),
    forbid('routes-go-through-use-cases', '[rR]outes\\.ts$', 'repository\\.ts$|^backend/models/'),
    forbid(
      'adapters-know-no-module',
      '^backend/(services|core|models)/',
      '^backend/(modules|http)/',
    ),
    forbid(
      'dsp-does-no-io',
      '^backend/dsp/',
      '^backend/(?!dsp/)|^(node:)?(fs|net|http|child_process)',
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(dist|ios|android|\\.expo)/|\\.d\\.ts$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
