import type { Problem, Size } from "@panetally/optimiser/problem";

/** A problem from a file, whose lengths were multiplied by `scale` to make them integers. */
export interface Instance {
  readonly name: string;
  readonly problem: Problem;
  readonly scale: number;
}

const MAX_DECIMAL_COUNT = 6;
const SCALE = 10 ** MAX_DECIMAL_COUNT;

function parseObject(value: unknown, path: string): Record<string, unknown> {
  if (typeof value !== "object" || value === null || Array.isArray(value))
    throw new Error(`${path} must be an object`);
  return value as Record<string, unknown>;
}

function parseLength(value: unknown, path: string, isZeroAllowed = false): number {
  if (typeof value !== "number" || value < 0 || (value === 0 && !isZeroAllowed))
    throw new Error(`${path} must be a number ${isZeroAllowed ? "of at least" : "above"} 0`);
  const length = Math.round(value * SCALE);
  if (!Number.isSafeInteger(length)) throw new Error(`${path} ${value} is too large`);
  if (length / SCALE !== value)
    throw new Error(`${path} ${value} has more than ${MAX_DECIMAL_COUNT} decimals`);
  return length;
}

function parseSize(value: unknown, path: string, isBar: boolean): Size {
  const { length, width, height } = parseObject(value, path);
  return isBar
    ? { width: parseLength(length, `${path}.length`), height: 1 }
    : { width: parseLength(width, `${path}.width`), height: parseLength(height, `${path}.height`) };
}

function parseInstance(value: unknown, index: number): Instance {
  const {
    name,
    stock,
    pieces,
    kerf = 0,
    trim = 0,
    rotate = true,
  } = parseObject(value, `instance ${index}`);
  if (typeof name !== "string") throw new Error(`instance ${index}: name must be a string`);
  if (!Array.isArray(pieces)) throw new Error(`${name}: pieces must be an array`);
  if (typeof rotate !== "boolean") throw new Error(`${name}: rotate must be true or false`);
  const isBar = "length" in parseObject(stock, `${name}: stock`);
  const demands = pieces.map((piece, pieceIndex) => {
    const path = `${name}: pieces[${pieceIndex}]`;
    const { count = 1 } = parseObject(piece, path);
    if (typeof count !== "number" || !Number.isInteger(count) || count < 0)
      throw new Error(`${path}.count must be an integer of at least 0`);
    return { ...parseSize(piece, path, isBar), count };
  });
  const problem: Problem = {
    shape: isBar ? "bar" : "sheet",
    stock: parseSize(stock, `${name}: stock`, isBar),
    offcuts: [],
    demands,
    kerf: parseLength(kerf, `${name}: kerf`, true),
    trim: parseLength(trim, `${name}: trim`, true),
    minimumStrip: 0,
    canRotate: rotate && !isBar,
    minimumOffcut: { width: 1, height: 1 },
  };
  return { name, problem, scale: SCALE };
}

/** Parses an array of instances, or a single one. An error names the field that is wrong. */
export function parseInstances(json: string): Array<Instance> {
  const value: unknown = JSON.parse(json);
  return (Array.isArray(value) ? value : [value]).map(parseInstance);
}
