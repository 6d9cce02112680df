const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const publishedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  'gifted-charts-core',
  'uuid',
  '@shopify/flash-list',
];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/components/**/__tests__/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone-setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${publishedAsModules.join('|')}))`],
});

module.exports = {
  // A file's first screen test also compiles the app.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testEnvironment: '<rootDir>/test/zoned-environment.js',
      testMatch: ['<rootDir>/{libs,rules,db,actions,plugins}/**/__tests__/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
