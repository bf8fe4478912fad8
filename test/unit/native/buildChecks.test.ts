import { checkAutolinking } from '../../../dev/native/checks/autolinking';
import { checkBundleSources } from '../../../dev/native/checks/bundleSources';
import { resolvePath } from './projectFiles';

function createSourceMap(sourcePaths: string[]) {
  return { sources: sourcePaths.map(resolvePath) };
}

test.each(['dev/browser/main.tsx', 'test/memoryStorage.ts'])(
  'checkBundleSources rejects %s',
  sourcePath => {
    expect(() =>
      checkBundleSources(createSourceMap(['index.js', sourcePath])),
    ).toThrow(sourcePath);
  },
);

test("checkBundleSources accepts a dependency's own dev directory", () => {
  expect(() =>
    checkBundleSources(
      createSourceMap(['index.js', 'node_modules/library/dev/index.js']),
    ),
  ).not.toThrow();
});

test('checkBundleSources rejects a source map without the entry file', () => {
  expect(() => checkBundleSources(createSourceMap([]))).toThrow('index.js');
});

test('checkAutolinking rejects a library that is linked only on the other platform', () => {
  const library = {
    name: 'react-native-fs',
    root: '',
    platforms: { android: { sourceDir: '' }, ios: null },
  };

  expect(() => checkAutolinking('ios', [library])).toThrow('react-native-fs');
});
