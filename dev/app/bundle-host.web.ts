export const getBundleHost = () => location.hostname;
