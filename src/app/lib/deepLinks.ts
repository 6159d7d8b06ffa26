// The native modules put the same URLs in their notifications and shield buttons.
export const DEEP_LINK_PREFIX = 'upfront://';
export const HOME_URL = `${DEEP_LINK_PREFIX}home`;
export const MISSIONS_URL = `${DEEP_LINK_PREFIX}missions`;
