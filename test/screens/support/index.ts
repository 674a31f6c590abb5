export { enterPin, expect, failCalls, getButton, goOffline, shown } from '../../e2e/support';
export { captureScreen, WIDE_VIEWPORTS } from './capture';
export { test } from './fixtures';
export { captureFailing, captureOffline } from './states';
