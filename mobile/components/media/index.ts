export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
export { PhotoViewer } from './PhotoViewer';
