import { LIMITS } from '@zagaye/contract';
import sharp from 'sharp';
import { Refusal } from '../platform/refusal';

const THUMBNAIL_EDGE_PIXELS = 480;
const ICON_EDGE_PIXELS = 192;

// Only the decoders for what cameras and galleries make ever see a stranger's bytes.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s;

const toJpeg = (bytes: Buffer, edge: number, quality: number) =>
  // Many phone cameras write JPEGs that raise harmless warnings.
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, progressive: true })
    .toBuffer();

/** An upright JPEG with no metadata, its thumbnail and its icon. Undefined if the bytes are no photo. */
export async function readPhoto(sent: Buffer) {
  if (!JPEG_PNG_OR_WEBP.test(sent.toString('latin1', 0, 12))) return undefined;
  const header = await sharp(sent, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header) return undefined;
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo can have ${LIMITS.photoPixels / 1e6} megapixels at most.`,
    );
  }

  const bytes = await toJpeg(sent, LIMITS.photoEdgePixels, 80).catch(() => {
    throw new Refusal('invalid_input', 'That photo is damaged. Choose another.');
  });
  const thumbnail = await toJpeg(bytes, THUMBNAIL_EDGE_PIXELS, 65);
  const icon = await toJpeg(bytes, ICON_EDGE_PIXELS, 65);
  return { kind: 'photo', contentType: 'image/jpeg', bytes, thumbnail, icon } as const;
}
