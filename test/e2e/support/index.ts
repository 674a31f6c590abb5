export { expect } from '@playwright/test';
export { test } from './fixtures';
export { goOffline, goOnline, stallSocket } from './network';
export { enterPin, openTab, shown } from './steps';
