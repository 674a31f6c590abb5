/** A page cannot open the browser's site settings. */
export const openSettings: (() => Promise<void>) | null = null;
