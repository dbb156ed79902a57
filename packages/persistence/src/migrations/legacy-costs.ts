const MARK_OPENING_STOCK = `
  UPDATE stock_adjustments SET kind = 'opening'
  WHERE reason = 'correction' AND delta > 0 AND note IS NULL AND seq IN (SELECT min(seq) FROM stock_adjustments GROUP BY material_id)`;

const MARK_WRITE_OFFS = `
  UPDATE stock_adjustments SET kind = 'writeOff'
  WHERE reason = 'correction' AND delta < 0 AND note IS NULL
    AND seq IN (SELECT (SELECT max(seq) FROM stock_adjustments WHERE material_id = materials.id) FROM materials WHERE archived_at IS NOT NULL)`;

// Materials is the only category that is seeded before Fuel, which identifies it after a rename.
const MARK_MATERIALS_CATEGORY = `
  UPDATE expense_categories SET is_for_materials = 1 WHERE seq = coalesce(
    (SELECT seq FROM expense_categories WHERE lower(name) = 'materials'),
    (SELECT 1 FROM expense_categories WHERE seq = 2 AND name = 'fuel')
  )`;

/** Infers what version 1.0.0 does not store. */
export const LEGACY_COST_STEPS: ReadonlyArray<string> = [
  MARK_OPENING_STOCK,
  MARK_WRITE_OFFS,
  MARK_MATERIALS_CATEGORY,
];
