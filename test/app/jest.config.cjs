const { readdirSync } = require('node:fs');
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const NEED_COMPILING = [
  '(@?react-native|@?expo|@react-navigation|@shopify|@gorhom)',
  '(@reduxjs|react-redux|immer|standard-navigation)/',
  '(jose|hpke|age-encryption|@noble|@scure|structured-headers|otpauth)/',
].join('|');

// test/doubles/<package>.js stands in for that package.
const doubles = readdirSync(path.join(rootDir, 'test/doubles'), { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => file.replaceAll(path.sep, '/'))
  .map((file) => [`^${file.replace(/\.js$/, '')}$`, `<rootDir>/test/doubles/${file}`]);

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    configFile: path.join(rootDir, 'app/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/test/app', '<rootDir>/app/Src'],
    testMatch: ['**/*.test.js'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['<rootDir>/test/app/support/runtime/transform.cjs', babel],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_COMPILING})`],
    moduleNameMapper: {
      ...Object.fromEntries(doubles),
      '^#(protocol|test|dev)/(.*)$': '<rootDir>/$1/$2.js',
      '^@noble/ciphers/chacha\\.js$': '<rootDir>/app/Src/Device/chacha.js',
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ['<rootDir>/test/app/support/runtime/setup.js'],
  };
}

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(project),
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1GB',
};
