const WORKSPACES = ['core', 'server', 'app', 'dev', 'e2e', 'bench'];

/** Forbids imports of other workspaces, by package name and by relative path. */
function restrictImports(workspace, extraPatterns = []) {
  const otherWorkspaces = WORKSPACES.filter(name => name !== workspace);
  const group = [
    ...otherWorkspaces
      .filter(name => name !== 'core')
      .map(name => `@farol/${name}`),
    ...otherWorkspaces.map(name => `**/../${name}/**`),
  ];
  const message = `${workspace}/ may import no workspace other than @farol/core.`;
  return ['error', { patterns: [{ group, message }, ...extraPatterns] }];
}

const testSupportPattern = {
  group: ['**/test/**', '@farol/core/test'],
  message: 'Production code must not import test support code.',
};

const inputOutputPattern = {
  group: ['node:*', 'react', 'react-native*'],
  message: 'core/ performs no I/O and runs on both Node and Hermes.',
};

const MISSING_HERMES_INTL = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['app/build/', 'test-results/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.js'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', '*.spec.*', '**/test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    ...['core', 'server', 'app'].flatMap(workspace => [
      {
        files: [`${workspace}/**`],
        rules: { 'no-restricted-imports': restrictImports(workspace) },
      },
      {
        files: [`${workspace}/src/**`, `${workspace}/index.js`],
        excludedFiles: ['*.test.*'],
        rules: {
          'no-restricted-imports': restrictImports(
            workspace,
            workspace === 'core'
              ? [testSupportPattern, inputOutputPattern]
              : [testSupportPattern],
          ),
        },
      },
    ]),
    {
      // Node and Chromium have these, so no test would detect the crash on a phone.
      files: ['app/src/**', 'core/src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': ['error', 'structuredClone'],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_INTL.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
          {
            property: 'formatToParts',
            message: 'It is unreliable in Hermes on iOS.',
          },
        ],
      },
    },
  ],
};
