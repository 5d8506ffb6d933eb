const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
})

// Expected dates in tests are written for this zone.
process.env.TZ = 'America/New_York'

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 30_000 }
