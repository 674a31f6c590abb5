const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Traffic to such an address never leaves the machine, so it needs no TLS. */
export const isLoopback = (url: string) => LOOPBACK_HOSTS.includes(new URL(url).hostname);
