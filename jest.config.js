const { readdirSync } = require('node:fs');

/** Dependencies that ship only as ES modules or as React Native source. */
const COMPILED = 'react-native|@react-native|expo|@expo|@gorhom|standard-navigation|@zip.js|p-limit|yocto-queue';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.phone.test.ts?(x)'],
    roots: ['app', 'components', 'hooks', 'lib', 'test'],
    testEnvironment: './test/phone/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // Exported for `import` only, which jest does not ask for.
      '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      // Its source, where the native module has a file of its own to fake.
      '^react-native-cloud-storage$': '<rootDir>/node_modules/react-native-cloud-storage/src/index.ts',
    },
    transform: { '\\.pack$': './test/phone/packTransform.js', ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    setupFiles: ['./test/seed.ts', ...readdirSync('test/phone/native').map((name) => `./test/phone/native/${name}`)],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
