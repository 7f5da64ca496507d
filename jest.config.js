const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  '@garmin/fitsdk',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-module.ts',
    '^~/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Plain TypeScript specs run once, without React Native. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  testMatch: ['<rootDir>/{src,dev,test,scripts}/**/*.spec.ts'],
  testPathIgnorePatterns: ['/src/adapters/'],
};

/** Rendering and adapter specs run on each platform; `*.ios.spec.ts` runs on iOS only. */
function createPlatformProject(platform, otherPlatform) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/{src,test}/**/*.spec.tsx', '<rootDir>/src/adapters/**/*.spec.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.spec\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // With an empty cache, the first rendering test also compiles React Native.
  testTimeout: 180_000,
  projects: [
    unitProject,
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
