const { haste } = require('@react-native/jest-preset');

// Libraries that ship JSX, TypeScript or ES modules, which Jest must compile.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@sayem314',
];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/core', '<rootDir>/test/jest'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  moduleNameMapper: {
    // The entry that Metro takes.
    '^react-native-camera-kit$': 'react-native-camera-kit/src',
    '\\.svg$': '<rootDir>/test/jest/Svg.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      roots: ['<rootDir>/core'],
      testMatch: ['<rootDir>/core/**/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
