import { LIMITS } from '@zagaye/contract';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { LocalFile } from '../api/api-client';

const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'gallery';

/** Always a JPEG, since the server reads no HEIC, and no larger than the server would keep. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const edge = LIMITS.photoEdgePixels;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > edge)
    editor.resize(width > height ? { width: edge } : { height: edge });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  editor.release();
  image.release();
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** None if the user backs out. The system's gallery picker needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  max: number,
): Promise<LocalFile[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: max > 1,
          selectionLimit: max,
        });

  // One at a time: a cheap phone has no memory for several decoded photos.
  const photos = [];
  for (const asset of assets?.slice(0, max) ?? []) photos.push(await shrink(asset));
  return photos;
}

export const forgetSeenPhotos = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
