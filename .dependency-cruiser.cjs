/** A feature may import only the features of an earlier layer. */
const FEATURE_LAYERS = [
  ['settings'],
  ['inventory', 'vehicles', 'campsites', 'flashlight'],
  ['maintenance', 'solar', 'level', 'compass'],
  ['restock', 'checklists'],
  ['tripCheck', 'backup'],
  ['tools', 'fileImport'],
];

const TEST_FILE = '\\.test\\.tsx?$';

/** The modules of a feature that may use React, Redux or SQL. All its other modules are rule files. */
const NON_RULE_FILE =
  '(\\.tsx|/use[A-Z]\\w*\\.ts|(Commands|Repository|Selectors|Slice|Tables|Thunks)\\.ts)$|/(components|screens)/';

const DEVICE_LIBRARIES = [
  '@dr\\.pogodin',
  '@op-engineering',
  '@react-native-clipboard',
  '@react-native-community',
  '@react-native-documents',
  'react-native-(get-random-values|haptic-feedback|localize|notify-kit)',
];

function forbid(name, from, to) {
  return { name, severity: 'error', from: { ...from, pathNot: [TEST_FILE, ...(from.pathNot ?? [])] }, to };
}

const layerRules = FEATURE_LAYERS.flatMap((features, layerIndex) =>
  features.map((feature) => {
    const allowedFeatures = [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()];
    return forbid(
      `feature-layer-${feature}`,
      { path: `^src/features/${feature}/` },
      { path: '^src/features/', pathNot: `^src/features/(${allowedFeatures.join('|')})/` },
    );
  }),
);

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'no-tooling-in-production',
      { path: '^(src/|modules/|index\\.ts)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'adapters-only-from-entry-point',
      { pathNot: ['^index\\.ts$', '^src/adapters/'] },
      { path: '^src/adapters/' },
    ),
    forbid(
      'device-libraries-only-in-adapters',
      { path: '^src/', pathNot: ['^src/adapters/'] },
      { path: `^modules/|^node_modules/(${DEVICE_LIBRARIES.join('|')})/` },
    ),
    forbid(
      'no-features-in-shared-code',
      { path: '^src/(lib|ui|platform|database|store|navigation|adapters)/' },
      { path: '^src/(features|app)/' },
    ),
    forbid('no-app-in-features', { path: '^src/features/' }, { path: '^src/app/' }),
    forbid(
      'rule-files-are-pure',
      { path: '^src/(features|lib)/', pathNot: [NON_RULE_FILE] },
      {
        path: '^src/(database|store|ui)/|^node_modules/(react|react-native|react-redux|@reduxjs)/',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'no-sql-in-components',
      { path: '^src/features/.*\\.tsx$' },
      { path: 'Repository\\.ts$|^src/database/' },
    ),
    ...layerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
