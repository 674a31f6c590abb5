const PREFIX = '/media/';

export const urlOfUpload = (uploadId: string) => PREFIX + uploadId;

/** For a url that has passed the contract's `mediaUrl`. */
export const uploadIdOf = (url: string) => url.slice(PREFIX.length);

/** An upload is stored under its id, and its thumbnail under this. */
export const thumbnailKey = (uploadId: string) => `${uploadId}-thumb`;
