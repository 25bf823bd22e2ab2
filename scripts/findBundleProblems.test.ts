import { findBundleProblems } from './findBundleProblems';

function findModuleProblems(variant, modulePath) {
  return findBundleProblems(
    { variant, code: '', modulePaths: [modulePath] },
    [],
  );
}

test.each([
  ['citizen', 'dev/phone/index.citizen.js'],
  ['citizen', 'test/support/device/createFakeDevice.tsx'],
  ['citizen', 'src/screens/workflow/TaskQueueScreen.tsx'],
  ['workflow', 'src/screens/citizen/ServicesScreen.tsx'],
])('rejects a %s bundle that includes %s', (variant, modulePath) => {
  expect(findModuleProblems(variant, modulePath)).toEqual([
    `includes the module ${modulePath}`,
  ]);
});

test.each([
  'src/screens/citizen/ServicesScreen.tsx',
  'domain/src/workflow/contracts.ts',
  'node_modules/library/dev/index.js',
])('accepts a citizen bundle that includes %s', modulePath => {
  expect(findModuleProblems('citizen', modulePath)).toEqual([]);
});

test('rejects a bundle whose code includes a development value', () => {
  const code = 'connect("127.0.0.1:15002")';

  expect(
    findBundleProblems({ variant: 'citizen', code, modulePaths: [] }, [
      '127.0.0.1:15002',
    ]),
  ).toEqual(['includes the development value "127.0.0.1:15002"']);
});
