import {
  COLUMN_ROLES,
  type ColumnRole,
  type ImportKind,
} from "@panetally/contracts/imports/columns";
import { fold } from "@panetally/contracts/search";

import {
  CLIENT_HEADINGS,
  MATERIAL_HEADINGS,
  PRODUCT_HEADINGS,
  type HeadingsByRole,
} from "./column-headings";
import { once } from "./once";
import { splitPerUnit } from "./unit-names";

// The words that address books put around a heading: "Phone 1 - Value", "Home Street".
const QUALIFIERS =
  /^(?:home|business|work|billing|shipping|service|primary|main|other|client|customer|contact|po|sa)|value$|s$/g;
const MOBILE_WORDS =
  /mobile|^cell|portable|movil|^celular|whatsapp|hp$|didong|手机|携帯|휴대|핸드폰|मोबाइल/;
const PHONE_WORDS = /phone|^tel/;
// "Phone 1 - Label" and "Mobile fax" hold no number to call.
const NOT_A_NUMBER_WORDS = /label|type|fax|phonetic|copie/;

/** Without case, accents, punctuation, numbering, or a remark in brackets. */
const toHeadingKey = (heading: string): string =>
  fold(heading).replace(/\(.*?\)|[^\p{L}\p{M}]/gu, "");

export type HeadingMatch = { readonly role: ColumnRole; readonly rank: number };

function indexHeadings(
  kind: ImportKind,
  headings: HeadingsByRole,
): ReadonlyMap<string, HeadingMatch> {
  return new Map(
    COLUMN_ROLES[kind].flatMap((role) =>
      (headings[role]?.split("|") ?? []).map(
        (heading, rank) => [toHeadingKey(heading), { role, rank }] as const,
      ),
    ),
  );
}

const INDEXES = {
  client: once(() => indexHeadings("client", CLIENT_HEADINGS)),
  material: once(() => indexHeadings("material", MATERIAL_HEADINGS)),
  product: once(() => indexHeadings("product", PRODUCT_HEADINGS)),
};

const MAX_HEADING_LENGTH = 100;

const NUMBERED_ROLES: ReadonlyArray<ColumnRole | undefined> = ["phone", "taxNumber", "code"];

/** "Price per m²" */
function matchPriceHeading(heading: string): HeadingMatch | undefined {
  const match = INDEXES.product().get(toHeadingKey(splitPerUnit(heading).subject));
  return match?.role === "unitPrice" || match?.role === "unitCost" ? match : undefined;
}

/** A lower `rank` is a better match for its role. */
export function matchHeading(kind: ImportKind, heading: string): HeadingMatch | undefined {
  const [index, key] = [INDEXES[kind](), toHeadingKey(heading.slice(0, MAX_HEADING_LENGTH))];
  const match = index.get(key) ?? index.get(key.replace(QUALIFIERS, ""));
  // "Customer #" and "Stock #" hold ids.
  if (/[#№]/.test(heading) && !NUMBERED_ROLES.includes(match?.role)) return undefined;
  if (kind === "product") return match ?? matchPriceHeading(heading.slice(0, MAX_HEADING_LENGTH));
  const isPhone =
    kind === "client" &&
    (PHONE_WORDS.test(key) || MOBILE_WORDS.test(key)) &&
    !NOT_A_NUMBER_WORDS.test(key);
  return match ?? (isPhone ? { role: "phone", rank: 0 } : undefined);
}

export const isMobileHeading = (heading: string): boolean =>
  MOBILE_WORDS.test(toHeadingKey(heading));

/** Equal for the columns of one address: "Home Street" and "Home City", or "Address 2 - Street" and "Address 2 - City". */
export const getAddressGroup = (heading: string): string =>
  /^(?:home|business|work|billing|shipping|service|other|address \d+ -)|^(?:po|sa)(?=address|city|postal)/i
    .exec(heading)?.[0]
    .toLowerCase() ?? "";

const getTotalKeys = once(
  () =>
    new Set(
      "total|totals|total value|grand total|subtotal|total général|合计|总计|合計|小計|합계|총계|कुल|jumlah|tổng|tổng cộng"
        .split("|")
        .map(toHeadingKey),
    ),
);

/** Whether `name` labels a row of sums. */
export const isTotalLabel = (name: string): boolean =>
  getTotalKeys().has(toHeadingKey(name.replace(/[:：].*/, ""))) && !/^[^:：]*\d/.test(name);
