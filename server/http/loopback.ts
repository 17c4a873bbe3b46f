export const LOOPBACK_ADDRESS = /^((::ffff:)?127(\.\d+){3}|::1)$/;
