import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Member } from '../../client/member';

const RASTERISE = ['--import', 'tsx', join(__dirname, 'rasterise.ts')];

/** Uploads an SVG drawing as a photo, and returns its address. */
export async function uploadDrawing(member: Member, svg: string) {
  // In a process of its own, because the server turns sharp's SVG reader off for this one.
  const rendering = promisify(execFile)(process.execPath, RASTERISE, { encoding: 'buffer' });
  rendering.child.stdin!.end(svg);
  return (await member.upload((await rendering).stdout)).url;
}
