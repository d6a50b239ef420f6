const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 0x7fff;

/** Encodes mono `samples`, each from -1 to 1, as a 16-bit PCM WAV file. */
export function encodeWav(samples, sampleRate) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const setText = (offset, text) => bytes.set(new TextEncoder().encode(text), offset);

  setText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, index) => {
    view.setInt16(
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
      Math.max(-1, Math.min(1, sample)) * MAX_AMPLITUDE,
      true,
    );
  });
  return bytes;
}
