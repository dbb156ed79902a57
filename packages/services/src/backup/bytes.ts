export const sumLengths = (chunks: ReadonlyArray<Uint8Array>): number =>
  chunks.reduce((sum, { length }) => sum + length, 0);

export function concatBytes(chunks: ReadonlyArray<Uint8Array>): Uint8Array {
  const bytes = new Uint8Array(sumLengths(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);
