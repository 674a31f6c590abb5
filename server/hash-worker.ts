import { hashSync, verifySync } from '@node-rs/argon2';
import type { HashTask } from './src/platform/hash-pool';

export default function runHashTask(task: HashTask) {
  return task.type === 'hash' ? hashSync(...task.args) : verifySync(...task.args);
}
