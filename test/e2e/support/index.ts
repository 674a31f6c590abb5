export { expect } from '@playwright/test';
export { test } from './fixtures';
export { failCalls, goOffline, goOnline, stallSocket } from './network';
export { enterPin, openTab, shown } from './steps';
