import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import type { Line } from "@panetally/contracts/billing/records";
import type { CutPiece } from "@panetally/contracts/cutting/records";
import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import type { Entity, Records } from "@panetally/contracts/entities";
import { UNSETTLED } from "@panetally/contracts/payments/ledger";
import { SIDE_SCALE, type StockSize } from "@panetally/contracts/stock/records";

const MOMENT = "2026-03-10T12:00:00.000Z";
const DAY = "2026-03-10";

/** The same UUIDs on every run. They are scattered, so that no test can lean on their order. */
export const seededIds = (seed: number) => {
  let count = 0;
  const hex = (value: number, width: number) => value.toString(16).padStart(width, "0");
  return <Id extends string>() =>
    `${hex(Math.imul(++count, 0x9e3779b1) >>> 0, 8)}-${hex(seed, 4)}-4000-8000-${hex(count, 12)}` as Id;
};

export const anId = seededIds(0);

let documents = 0;

const builder =
  <Kind extends Entity, Needed extends keyof Records[Kind] = never>(
    defaults: () => Omit<Records[Kind], Needed | "id">,
  ) =>
  (fields?: Partial<Records[Kind]> & Pick<Records[Kind], Needed>) =>
    ({ id: anId(), ...defaults(), ...fields }) as Records[Kind];

export const aClient = builder<"client">(() => ({
  name: "Ana Test",
  phone: null,
  email: null,
  address: null,
  notes: null,
  taxNumber: null,
  documentLanguage: null,
  isCompany: null,
  createdAt: MOMENT,
  updatedAt: MOMENT,
}));

export const aJob = builder<"job", "clientId">(() => ({
  title: "Kitchen window",
  type: "window",
  status: "pending",
  siteAddress: null,
  scheduledDate: null,
  completedAt: null,
  estimatedCost: 0,
  actualCost: null,
  costSource: null,
  isNoCharge: false,
  needsInvoice: false,
  signature: null,
  notes: null,
  createdAt: MOMENT,
  updatedAt: MOMENT,
}));

export const createVisit = builder<"visit", "jobId">(() => ({
  kind: "survey",
  firstDay: DAY,
  lastDay: DAY,
  startTime: null,
  durationMinutes: null,
  reminder: null,
  note: null,
}));

/** One piece at 100.00. */
export const aLine = (fields?: Partial<Line>): Line => ({
  id: anId(),
  description: "Tempered glass",
  code: null,
  quantity: 1000,
  unit: null,
  unitPrice: 10_000,
  sizes: null,
  taxParts: null,
  option: null,
  ...fields,
});

const aDocument = () => ({
  number: `DOC-${++documents}`,
  issueDate: DAY,
  status: "draft" as const,
  discountType: "none" as const,
  discountValue: 0,
  taxPercent: 0,
  taxParts: null,
  pricesIncludeTax: false,
  isIssueDateFixed: true,
  note: null,
  lines: [aLine()],
  ...NO_EXTRAS,
  ...NOT_FROZEN,
});

export const aQuote = builder<"quote", "jobId">(() => ({
  ...aDocument(),
  validUntil: "2026-04-09",
  revision: 1,
  signature: null,
}));

export const anInvoice = builder<"invoice", "clientId">(() => ({
  ...aDocument(),
  jobId: null,
  dueDate: "2026-03-24",
  isDeposit: false,
  isFinal: false,
  isQuoteShare: false,
  isQuoteChanged: false,
  deductions: [],
  ...UNSETTLED,
  lastPaymentMethod: null,
  lastPaidAt: null,
}));

export const aPhoto = builder<"jobPhoto", "jobId">(() => ({
  fileName: `${anId()}.jpg`,
  openingId: null,
  caption: null,
  takenAt: MOMENT,
}));

export const aMaterial = builder<"material">(() => ({
  name: "Float glass 6 mm",
  unit: "m2",
  quantity: 0,
  unitCost: 1000,
  lowStockThreshold: 0,
  isBoughtToOrder: false,
  stockSize: null,
  archivedAt: null,
  updatedAt: MOMENT,
}));

export const aUsage = builder<"materialUsage", "jobId" | "materialId">(() => ({
  quantity: 1000,
  unitCostAtUse: 1000,
  note: null,
  needChecksum: null,
  cutPlanId: null,
  sizes: null,
  usedAt: MOMENT,
}));

export const scaleSides = (...sides: number[]) =>
  sides.map((side) => Math.round(side * SIDE_SCALE));

/** A sheet of 3210 × 2250 mm, with no kerf and no trim. */
export const createStockSize = (fields?: Partial<StockSize>): StockSize => ({
  measure: "mm",
  sides: scaleSides(3210, 2250),
  wholeQuantity: 1000,
  kerf: 0,
  trim: 0,
  minimumOffcut: scaleSides(300, 300),
  minimumStrip: 0,
  canRotate: true,
  ...fields,
});

export const createOffcut = builder<"offcut", "materialId">(() => ({
  code: "A10",
  measure: "mm",
  sides: scaleSides(1000, 500),
  quantity: 500,
}));

/** One typed pane of 1200 × 900 mm. */
export const createCutPiece = (fields?: Partial<CutPiece>): CutPiece => ({
  opening: null,
  isWholeOpening: false,
  label: null,
  partName: null,
  measure: "mm",
  sides: scaleSides(1200, 900),
  pieces: 1,
  ...fields,
});

export const createCutPlanRecord = builder<"cutPlan", "materialId">(() => ({
  createdAt: MOMENT,
  finishedAt: null,
  isOptimised: true,
  stockSize: createStockSize(),
  tickedCuts: [],
  newOffcuts: [],
  layouts: [{ offcut: null, count: 1, placements: [], cuts: [], keptRemnants: [] }],
}));

export const createCutList = builder<"cutList", "cutPlanId" | "jobId" | "materialId">(() => ({
  pieces: [createCutPiece()],
  replacedUsages: [],
}));

/** Sold by the square metre at 100.00, with no step, minimum or recipe. */
export const aProduct = builder<"product">(() => ({
  name: "Sealed unit",
  code: null,
  unit: "m2",
  unitPrice: 100_00,
  taxParts: null,
  unitCost: null,
  measure: "mm",
  step: null,
  minimum: 0,
  style: null,
  recipe: [],
}));

/** One pane of 1200 × 900 mm. */
export const anOpening = builder<"opening", "jobId">(() => ({
  label: null,
  measure: "mm",
  width: 1200 * SIDE_SCALE,
  height: 900 * SIDE_SCALE,
  pieces: 1,
  style: "pane",
  productId: null,
  note: null,
  isLeftOut: false,
}));

export const anAdjustment = builder<"stockAdjustment", "materialId" | "delta">(() => ({
  jobId: null,
  reason: "correction",
  kind: null,
  unitCost: null,
  supplier: null,
  note: null,
  createdAt: MOMENT,
}));

export const aCategory = builder<"expenseCategory">(() => ({
  name: "Scaffolding",
  isForMaterials: false,
}));

export const anExpense = builder<"expense", "categoryId">(() => ({
  date: DAY,
  amount: 1000,
  jobId: null,
  tax: 0,
  purchaseId: null,
  supplier: null,
  receiptFileName: null,
  note: null,
}));

export const aSupplier = builder<"supplier">(() => ({
  name: "Northern Glass",
  phone: null,
  email: null,
  address: null,
  notes: null,
}));

export const anOrder = builder<"order", "number">(() => ({
  status: "draft",
  supplierId: null,
  jobId: null,
  date: DAY,
  expectedDay: null,
  note: null,
  glass: [],
  stock: [],
}));
