export { copyText } from './clipboard';
export { haptics } from './haptics';
export { listenForKeys } from './hardware-keys';
export { openSettings } from './settings';
export { shareText, shareTextFile } from './share';
