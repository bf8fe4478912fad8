module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit'],
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@reduxjs|immer|uuid))',
  ],
};
