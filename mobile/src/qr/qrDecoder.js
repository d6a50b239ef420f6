/** Phones decode with the system's own library, which needs no preparation. */
export async function prepareQrDecoder() {}
