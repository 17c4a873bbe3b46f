// Written by `npm run contract`, which raises the version whenever an endpoint has changed.
export const CONTRACT_VERSION = 3;
export const CONTRACT_FINGERPRINT: string = 'bf1563206e8fee17';
