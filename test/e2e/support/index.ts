export { expect } from '@playwright/test';
export { test } from './fixtures';
export { failCalls, goOffline, goOnline, stallSocket } from './network';
export { enterPin, getButton, openTab, shown } from './steps';
