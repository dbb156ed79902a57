export const IMPORT_KINDS = ["client", "material", "product"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a file's column can hold. */
export const COLUMN_ROLES = {
  client: [
    "name",
    "givenName",
    "familyName",
    "company",
    "phone",
    "email",
    "address",
    "taxNumber",
    "notes",
  ],
  material: ["name", "unit", "quantity", "unitCost", "lowStockThreshold"],
  product: ["name", "code", "unit", "unitPrice", "unitCost"],
} as const;
export type ColumnRole = (typeof COLUMN_ROLES)[ImportKind][number];

/** The values of several such columns are combined. Any other role has one column. */
export const REPEATABLE_ROLES: ReadonlyArray<ColumnRole> = [
  "givenName",
  "familyName",
  "phone",
  "email",
  "address",
  "notes",
];

const NAME_ROLES: ReadonlyArray<ColumnRole | null> = ["name", "givenName", "familyName", "company"];

/** By column index. A column without a role is not imported. */
export type ColumnRoles = ReadonlyArray<ColumnRole | null>;

export const hasNameColumn = (roles: ColumnRoles): boolean =>
  roles.some((role) => NAME_ROLES.includes(role));

/** A list of a supplier's costs alone can still update stored products. */
export const hasPriceColumn = (roles: ColumnRoles): boolean =>
  roles.includes("unitPrice") || roles.includes("unitCost");

/** Takes a role that is not repeatable away from the column that had it. A material's or a product's name may span columns: a type and a thickness. */
export function assignColumnRole(
  kind: ImportKind,
  roles: ColumnRoles,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnRoles {
  const isShared =
    role === null || REPEATABLE_ROLES.includes(role) || (kind !== "client" && role === "name");
  return roles.map((current, index) => {
    if (index === columnIndex) return role;
    return current === role && !isShared ? null : current;
  });
}
