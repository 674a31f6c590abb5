import { expect, test } from '@playwright/test';
import { listCapturedRoutes, listDeclaredRoutes } from './support/routes';

test('every navigator route has a capture', () => {
  expect(listCapturedRoutes()).toEqual(listDeclaredRoutes());
});
