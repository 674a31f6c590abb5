export const bundleHost = () => location.hostname;
