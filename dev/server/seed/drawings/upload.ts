import sharp from 'sharp';
import type { Member } from '../../client/member';

/** Uploads an SVG drawing as a photo, and returns its address. */
export async function uploadDrawing(member: Member, svg: string) {
  const photo = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return (await member.upload(photo)).url;
}
