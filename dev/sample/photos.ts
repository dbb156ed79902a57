import { crc32, deflateSync } from "node:zlib";

import type { JobPhotoId } from "@panetally/contracts/ids";
import type { JobPhoto } from "@panetally/contracts/photos/records";

import { nth, type Chance } from "./chance";
import type { Work } from "./jobs";

const PHOTOGRAPHED_JOBS = 12;
const BEFORE = "Before";
const WIDTH = 640;
const HEIGHT = 480;
const FRAME = 12;

type Color = ReadonlyArray<number>;

const BRICKS = [
  [168, 96, 72],
  [206, 186, 150],
  [138, 140, 144],
];

/** The latest jobs that have begun have a photo from before, and one from after once completed. */
export const samplePhotos = (chance: Chance, works: ReadonlyArray<Work>): ReadonlyArray<JobPhoto> =>
  works
    .filter(({ workedOn, stage }) => workedOn !== null && stage.quote !== undefined)
    .slice(-PHOTOGRAPHED_JOBS)
    .flatMap(({ job }) => [
      { jobId: job.id, caption: BEFORE, takenAt: job.createdAt },
      ...(job.completedAt ? [{ jobId: job.id, caption: "Fitted", takenAt: job.completedAt }] : []),
    ])
    .map((photo) => {
      const id = chance.id<JobPhotoId>();
      return { id, openingId: null, fileName: `${id}.png`, ...photo };
    });

/** A brick wall with an opening, which is bare or glazed. */
const colorAt = (x: number, y: number, variety: number, isGlazed: boolean): Color => {
  const [across, down, width, height] = [x - 128, y - 84, 384, 288];
  if (across >= 0 && across < width && down >= 0 && down < height) {
    if (!isGlazed) return across < 24 || down < 24 ? [92, 84, 78] : [46, 44, 44];
    const pane = (width - FRAME) / (2 + (variety % 2));
    if (across % pane < FRAME || down % (height - FRAME) < FRAME) return [52, 56, 60];
    const glint = (across + down) % 230 < 44 ? 24 : 0;
    return [128 + down / 4 + glint, 178 + down / 6 + glint, 224 + glint];
  }
  if (across >= -16 && across < width + 16 && down >= height && down < height + 18) {
    return [222, 220, 214];
  }
  const course = Math.floor(y / 24);
  const along = x + (course % 2) * 32;
  if (y % 24 < 3 || along % 64 < 3) return [204, 198, 188];
  const shade = (Math.floor(along / 64) * 37 + course * course * 11) % 23;
  return nth(BRICKS, variety).map((channel) => channel - shade);
};

const uint32 = (value: number): Buffer => Buffer.of(value >>> 24, value >>> 16, value >>> 8, value);

const pngChunk = (type: string, ...parts: ReadonlyArray<Buffer>): Buffer => {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
};

export const encodePng = (getColor: (x: number, y: number) => Color): Uint8Array => {
  // Each row starts with a byte that names its filter, and zero is none.
  const rowLength = 1 + WIDTH * 3;
  const rows = Buffer.alloc(rowLength * HEIGHT);

  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      rows.set(getColor(x, y), y * rowLength + 1 + x * 3);
    }
  }
  const eightBitRgb = Buffer.of(8, 2, 0, 0, 0);
  return Buffer.concat([
    Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    pngChunk("IHDR", uint32(WIDTH), uint32(HEIGHT), eightBitRgb),
    pngChunk("IDAT", deflateSync(rows)),
    pngChunk("IEND"),
  ]);
};

/** The photo's file, as a PNG. */
export function drawPhoto({ jobId, caption }: JobPhoto): Uint8Array {
  const variety = crc32(jobId) % 6;
  return encodePng((x, y) => colorAt(x, y, variety, caption !== BEFORE));
}

/** A till receipt on a workbench, as a PNG. */
export const drawReceipt = (): Uint8Array =>
  encodePng((x, y) => {
    if (x < 200 || x >= 440) return [150, 118, 84];
    const isPrinted =
      y % 32 < 8 && ((x > 224 && x < 300 + (Math.floor(y / 32) % 3) * 20) || (x > 376 && x < 416));
    return isPrinted ? [96, 96, 96] : [248, 246, 240];
  });
