export { enterPin, pressButton, typeText } from './interactions';
export { createPhone, pass } from './phone';
export { renderApp, renderPart, renderScreen } from './render';
export { aNotice, aUser, onePage } from './samples';
export { openUrl, pressAndroidBackButton, setAppState } from './system';
