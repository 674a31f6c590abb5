import { NativeModules } from 'react-native';
import { getBundleHost } from '../../../dev/app/bundle-host';

test('a debug build finds the dev server from its bundle URL', () => {
  const scriptURL = 'http://192.0.2.7:8081/dev/app/index.bundle?platform=ios';
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

  expect(getBundleHost()).toBe('192.0.2.7');
});
