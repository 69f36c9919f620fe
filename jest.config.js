const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': '@swc/jest' },
  testPathIgnorePatterns: ['/node_modules/', '\\.captures\\.test\\.tsx?$'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['core', 'server', 'dev'].map(workspace => ({
      ...nodeProject,
      displayName: workspace,
      roots: [`<rootDir>/${workspace}`],
      testMatch: ['**/*.test.ts'],
    })),
    '<rootDir>/app',
  ],
};
