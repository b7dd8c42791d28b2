import functionsPackage from '../functions/package.json';
import rootLock from '../package-lock.json';
import {createFunctionsLock} from './createFunctionsLock';

let lock;

beforeAll(() => {
  lock = JSON.parse(createFunctionsLock());
});

const listVersions = ({packages}) =>
  Object.entries(packages)
    .filter(([packagePath]) => packagePath.startsWith('node_modules/'))
    .map(
      ([packagePath, {version}]) =>
        `${packagePath.split('node_modules/').pop()}@${version}`,
    );

test("locks the functions' dependencies", () => {
  const dependencies = Object.entries(functionsPackage.dependencies).map(
    ([name, version]) => `${name}@${version}`,
  );

  expect(listVersions(lock)).toEqual(expect.arrayContaining(dependencies));
});

test('locks only versions that the tests run on', () => {
  expect(listVersions(rootLock)).toEqual(
    expect.arrayContaining(listVersions(lock)),
  );
});

test("leaves out the app's dependencies", () => {
  expect(lock.packages['node_modules/react-native']).toBeUndefined();
});
