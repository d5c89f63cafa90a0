const forbid = (name, from, to, more = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: '/tests/' },
  to: { path: to, ...more },
});

const RUNTIME_ONLY = { dependencyTypesNot: ['type-only'] };

/**
 * A folder may import only those before it, so there is no cycle between folders. A new one has to
 * be given its place. The tool's own folder rule misses a cycle that runs through a subfolder.
 */
function inOrder(root, list) {
  const folders = list.split(/\s+/);
  const anyOf = (names) => `(${names.join('|')})/`;
  return [
    ...folders.map((folder, index) =>
      forbid(
        `${folder.replace('/', '-')}-imports-only-lower-folders`,
        `^${root}/${folder}/`,
        `^${root}/(?!${anyOf(folders.slice(0, index + 1))}|node_modules/)[^/]+/`,
      ),
    ),
    forbid('every-folder-has-its-place', `^${root}/(?!${anyOf(folders)})[^/]+/`, `^${root}/`),
  ];
}

const APP_FOLDERS = `assets plugins theme components features/core features/theory features/account
  features/analyses features/sync features/chordSound features/tuner features/player
  features/analyze features/export features/history features/record features/result
  features/settings providers app`;
const BACKEND_FOLDERS = `dsp models core services http modules/auth modules/analyses
  modules/account commands`;

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: RUNTIME_ONLY },
    },
    ...inOrder('mobile', APP_FOLDERS),
    ...inOrder('backend', BACKEND_FOLDERS),
    { name: 'imports-resolve', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbid('source-imports-no-tests', '^(contract|backend|mobile)/', '^[^/]+/tests/'),
    forbid('training-reaches-no-tests', '^training/', '^[^/]+/tests/', { reachable: true }),

    forbid('contract-stands-alone', '^contract/', '^(backend|mobile)/'),
    forbid('backend-knows-no-app', '^backend/', '^mobile/'),
    forbid('app-knows-no-backend', '^mobile/', '^backend/'),

    forbid('core-has-no-interface', '^mobile/features/core/', '^mobile/components/'),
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
