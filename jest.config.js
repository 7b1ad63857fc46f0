// Far from UTC, so that a test fails if code leans on the machine's zone.
process.env.TZ = 'Pacific/Chatham';

const moduleNameMapper = {'^@/(.*)$': '<rootDir>/$1'};

// Packages that ship JSX, Flow or ES modules.
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  '@?firebase',
  '@gorhom',
  '@shopify',
  '@rnmapbox',
  'uuid',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'marked',
  'exifreader',
];

const inNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  moduleNameMapper,
  transform: {'\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/transform.js'},
  transformIgnorePatterns: [],
});

const onPhone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.ts'],
  moduleNameMapper: {
    ...moduleNameMapper,
    '\\.css$': '<rootDir>/__tests__/support/noStyles.js',
    // renderRouter forces this partial mock, which breaks dragging.
    '^react-native-reanimated/mock$':
      '<rootDir>/__tests__/support/realReanimated.js',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('unit'),
    inNode('backend'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
