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
    transform: { '\\.pack$': './test/phone/packTransform.js', ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    setupFiles: ['./test/seed.ts', ...readdirSync('test/phone/native').map((name) => `./test/phone/native/${name}`)],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
