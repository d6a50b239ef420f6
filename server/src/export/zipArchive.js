/** Yields the bytes of a ZIP file as it reads each of `entries`: `{ name, chunks, isCompressible }`. */
export async function* generateZip(entries) {
  const { Zip, ZipDeflate, ZipPassThrough } = await import('fflate');
  const output = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  for (const { name, chunks, isCompressible } of entries) {
    const zipEntry = isCompressible ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(zipEntry);
    for await (const chunk of chunks) {
      zipEntry.push(chunk);
      yield* output.splice(0);
    }
    zipEntry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
