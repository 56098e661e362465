const path = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_PATTERN = '\\.[jt]sx?$';
/** Name prefixes of the packages that ship Flow, JSX or only ES modules. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@lodev09',
  'jose',
  'three',
  'earcut',
  'flatbush',
  'flatqueue',
  'polylabel',
  'tinyqueue',
  'uuid',
  'clipper2-ts',
  'image-meta',
];

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const configFile = path.join(ROOT_DIRECTORY, 'packages/expo/babel.config.js');
  // Jest cannot run `import()` without an experimental Node flag.
  const plugins = ['dynamic-import-node'];
  return {
    ...preset,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/phone'],
    modulePaths: ['<rootDir>/packages/expo/node_modules'],
    testEnvironment: '<rootDir>/test/phone/support/environment.mjs',
    setupFiles: [
      '<rootDir>/test/phone/support/hermes-globals.cjs',
      ...preset.setupFiles,
      '<rootDir>/test/phone/support/native-modules.cjs',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/reset-device.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^~/(.*)$': '<rootDir>/packages/expo/src/$1' },
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, configFile, plugins }],
      '\\.mjs$': [transformer, { ...babelOptions, configFile }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // With a cold cache, the first test compiles the whole app, and parallel workers would each do so.
  testTimeout: 300_000,
  maxWorkers: 1,
  // A mounted app never shuts down, so its handles can outlive the last test.
  forceExit: true,
  projects: [createProject(getIOSPreset()), createProject(getAndroidPreset())],
};
