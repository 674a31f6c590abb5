const PREFIX = '/media/';

export const urlOfUpload = (uploadId: string) => PREFIX + uploadId;

/** For a url that has passed the contract's `mediaUrl`. */
export const uploadIdOf = (url: string) => url.slice(PREFIX.length);

/** An upload is stored under its id, and a photo's smaller copies under these keys. */
export const thumbnailKey = (uploadId: string) => `${uploadId}-thumb`;
export const iconKey = (uploadId: string) => `${uploadId}-icon`;
