// Expo compiles only this file; tsx lets it import another written in TypeScript.
import 'tsx/cjs';

export { default } from '../mobile/app.config';
