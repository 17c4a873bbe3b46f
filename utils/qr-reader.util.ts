/** Phones read QR codes themselves. */
export async function prepareQrReader(): Promise<void> {}
