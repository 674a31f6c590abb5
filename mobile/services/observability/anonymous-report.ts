import type { ErrorEvent, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE = /^(app|https?):\/\/[^?#]*\.(js|bundle|jsbundle)$/;

// A line of an error's message can be mistaken for a frame, so only places in our code are kept.
const placesInCode = (frames: StackFrame[] = []) =>
  frames
    .filter(({ filename = '' }) => BUNDLE_FILE.test(filename))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));

/**
 * What kind of error happened, and where in which build. It names what to keep, not what to strip,
 * and the message is not kept: it can quote a name or a chat, which no pattern would recognise.
 */
export function toAnonymousReport(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    debug_meta,
    sdk,
  } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: placesInCode(stacktrace?.frames) },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, debug_meta, sdk },
    tags: { os: `${Platform.OS} ${Platform.Version}` },
    exception: { values },
  };
}
