// Written by `npm run contract`, which raises the version whenever an endpoint has changed.
export const CONTRACT_VERSION = 2;
export const CONTRACT_FINGERPRINT: string = '3496e737becbf008';
