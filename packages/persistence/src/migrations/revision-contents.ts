import { upgradeItems } from "@panetally/contracts/backup/upgrades";
import { QuoteRevision } from "@panetally/contracts/billing/records";
import { getFieldTypes, type UnknownRecord } from "@panetally/contracts/field-types";
import { createRecordMapper } from "@panetally/contracts/record-mapper";

import type { Connection } from "../connection";
import { updateRowsBySeq } from "../sqlite/update-rows";

/** A revision's content is JSON, so the fields that version 6 adds get no column defaults. */
export async function upgradeRevisionContents(connection: Connection): Promise<void> {
  const fillAbsentFields = createRecordMapper(getFieldTypes(QuoteRevision.ast), () => undefined);
  const rows = await connection.rows(
    "SELECT seq, content FROM quote_revisions WHERE json_valid(content)",
    [],
  );
  const revisions = rows.map(([, json]) => ({ content: JSON.parse(String(json)) }));
  await updateRowsBySeq(
    connection,
    "quote_revisions",
    upgradeItems(5, "quoteRevisions", revisions).map((revision, index) => ({
      seq: rows[index]?.[0],
      content: fillAbsentFields(revision as UnknownRecord).content,
    })),
  );
}
