/** Unpremultiplied samples, row by row: grey, grey and alpha, RGB or RGBA. */
export type Pixels = {
  readonly data: ArrayLike<number>;
  readonly channels: number;
  /** Bits per sample. */
  readonly depth: number;
};

export function hasTransparency({ data, channels, depth }: Pixels): boolean {
  if (channels !== 2 && channels !== 4) return false;
  const maxSample = 2 ** depth - 1;
  for (let alphaOffset = channels - 1; alphaOffset < data.length; alphaOffset += channels) {
    if (data[alphaOffset] !== maxSample) return true;
  }
  return false;
}

/** Composites pixels whose last channel is alpha over white. Returns 8-bit samples without alpha. */
export function blendOnWhite({ data, channels, depth }: Pixels): Uint8ClampedArray {
  const maxSample = 2 ** depth - 1;
  const colorChannels = channels - 1;
  const output = new Uint8ClampedArray((data.length / channels) * colorChannels);
  let outputOffset = 0;
  for (let offset = 0; offset < data.length; offset += channels) {
    const alpha = (data[offset + colorChannels] ?? 0) / maxSample;
    for (let channel = 0; channel < colorChannels; channel++) {
      const color = (data[offset + channel] ?? 0) / maxSample;
      output[outputOffset++] = 255 * (color * alpha + 1 - alpha);
    }
  }
  return output;
}
