import { createFakeServices } from '../../dev/fakes/index.js';
import packageJson from '../../package.json' with { type: 'json' };
import { createDeviceServices } from '../../services/index.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);

const deviceServices = createDeviceServices();
const fakeServices = createFakeServices();

it('has the same services as the fakes', () => {
  expect(Object.keys(deviceServices).sort()).toEqual(Object.keys(fakeServices).sort());
});

it.each(Object.keys(deviceServices).filter((name) => typeof deviceServices[name] === 'object'))(
  'has a fake for every method of %s',
  (serviceName) => {
    expect(Object.keys(fakeServices[serviceName])).toEqual(
      expect.arrayContaining(Object.keys(deviceServices[serviceName])),
    );
  },
);

it('reports an appVersion equal to the package version', () => {
  expect(deviceServices.appVersion).toBe(packageJson.version);
});

it('reads the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
  expect(deviceServices.clock.getTime()).toBe(1234);
});

it.each([
  ['device', deviceServices],
  ['fake', fakeServices],
])('creates distinct 8-character %s ids', (kind, { createId }) => {
  const id = createId();
  expect(id).toMatch(/^[\w-]{8}$/);
  expect(createId()).not.toBe(id);
});
