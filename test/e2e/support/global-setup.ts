import { exportWebApp } from './web-export';

/** Set WEB_EXPORT to the directory of an earlier export to test that one. */
export default async function globalSetup() {
  process.env.WEB_EXPORT ||= await exportWebApp();
}
