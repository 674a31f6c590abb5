export { copyText } from './clipboard';
export { haptics } from './haptics';
export { listenForBackButton, listenForKeys } from './hardware-keys';
export { openSettings } from './settings';
export { shareText, shareTextFile } from './share';
