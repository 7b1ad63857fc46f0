const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

// Far from UTC, so that a test fails if code leans on the machine's zone.
process.env.TZ = 'Pacific/Chatham';

const moduleNameMapper = {'^@/(.*)$': '<rootDir>/$1'};
const ESBUILD = '<rootDir>/__tests__/support/transform.js';

// Packages that ship Flow or worklets, or whose exports tests replace.
const FOR_BABEL = ['@?react-native', '@?expo', 'nativewind', '@gorhom'];

// Packages that ship only JSX, TypeScript or ES modules. These go first.
const FOR_ESBUILD = [
  'expo-router',
  'standard-navigation',
  'react-native-(reanimated|screens|svg|calendars)',
  '@?firebase',
  '@shopify',
  '@rnmapbox',
  'uuid',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'marked',
  'exifreader',
  '(geo)?kdbush',
  'tinyqueue',
  'd3-polygon',
  '@noble',
  '@scure',
];

const inNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  moduleNameMapper,
  transform: {'\\.(m?js|tsx?)$': ESBUILD},
  transformIgnorePatterns: [],
});

const onPhone = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: files.map(file => `<rootDir>/__tests__/phone/${file}`),
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.ts'],
  moduleNameMapper: {
    ...moduleNameMapper,
    '\\.css$': '<rootDir>/__tests__/support/noStyles.js',
    // renderRouter forces this partial mock, which breaks dragging.
    '^react-native-reanimated/mock$':
      '<rootDir>/__tests__/support/realReanimated.js',
  },
  transform: {
    [`node_modules/(${FOR_ESBUILD.join('|')})/.*\\.(m?js|tsx?)$`]: [
      ESBUILD,
      {define: {'process.env.EXPO_OS': `'${platform}'`}},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${[...FOR_BABEL, ...FOR_ESBUILD].join('|')})`,
  ],
});

const PHONE_FOLDER = path.join(__dirname, '__tests__/phone');

const phoneTests = readdirSync(PHONE_FOLDER, {recursive: true}).filter(file =>
  /\.test\.tsx?$/.test(file),
);

const tellsPhonesApart = file =>
  /\b(Platform|Android)\b/.test(readFileSync(path.join(PHONE_FOLDER, file)));

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('unit'),
    inNode('backend'),
    onPhone('ios', phoneTests),
    onPhone('android', phoneTests.filter(tellsPhonesApart)),
  ],
};
