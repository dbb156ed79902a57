/** The app's source directories, lowest first. Each may import only itself and those before it. */
const LAYERS = [
  "lib",
  "hooks",
  "theme",
  "components/ui",
  "components/form",
  "features/error-log",
  "features/backup",
  "features/photos",
  "features/drawings",
  "features/sizes",
  "features/periods",
  "features/purchasing",
  "features/imports",
  "features/inventory",
  "features/offcuts",
  "features/usage",
  "features/contact",
  "features/product-form",
  "features/products",
  "features/client-form",
  "features/job-form",
  "features/visits",
  "features/business-form",
  "features/orders",
  "features/needs",
  "features/billing",
  "features/order-detail",
  "features/cutting",
  "features/survey",
  "features/expenses",
  "features/jobs",
  "features/clients",
  "features/reports",
  "features/settings",
  "features/dashboard",
  "features/shell",
];

/**
 * @param {string} directoryGlob
 * @param {ReadonlyArray<string>} allowedLayers
 * @returns {import("vite-plus/lint").OxlintOverride}
 */
function createOverride(directoryGlob, allowedLayers) {
  const group = ["@/**", "../**", ...allowedLayers.map((layer) => `!@/${layer}/**`)];
  const message = "Import only from a lower layer. See LAYERS in scripts/lib/import-layers.js.";
  return {
    files: [`apps/mobile/src/${directoryGlob}`],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

/**
 * The first override applies to a directory that is missing from `LAYERS`, and allows it nothing.
 *
 * @type {ReadonlyArray<import("vite-plus/lint").OxlintOverride>}
 */
export const IMPORT_LAYER_OVERRIDES = [
  createOverride("**", []),
  ...LAYERS.map((layer, index) => createOverride(`${layer}/**`, LAYERS.slice(0, index + 1))),
];
