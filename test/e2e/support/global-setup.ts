import { exportWebApp } from './web-export';

/** Set WEB_EXPORT to the folder of an earlier export to test that one. */
export default function globalSetup() {
  process.env.WEB_EXPORT ||= exportWebApp();
}
