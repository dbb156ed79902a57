import { DATA_ENTRY, type BusinessRecords } from "@panetally/contracts/backup/format";
import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { localDay } from "@panetally/contracts/days";

import { sampleZip } from "../../apps/mobile/test/lib/backup";
import { unzip, createZip } from "../../packages/services/test/lib/zip";

/** A backup of today that release 1 also restores. It ignores the fields that later formats have added. */
export async function createFormat1Zip({ settings, lists }: BusinessRecords): Promise<Buffer> {
  const business = {
    settings,
    lists: {
      ...lists,
      image: [],
      letterhead: [],
      quoteRevision: [],
      product: [],
      opening: [],
      supplier: [],
      order: [],
      delivery: [],
      offcut: [],
      cutPlan: [],
      cutList: [],
      material: lists.material.map((material) => ({ ...material, stockSize: null })),
      materialUsage: lists.materialUsage.map((usage) => ({ ...usage, cutPlanId: null })),
      quote: lists.quote.map((quote) => ({ ...quote, ...NOT_FROZEN, signature: null })),
      invoice: lists.invoice.map((invoice) => ({
        ...invoice,
        letterheadId: null,
        issuedJob: null,
      })),
    },
  };
  const entries = unzip(await sampleZip(business, localDay(new Date())));
  return createZip(
    entries.map(({ name, content }) => ({
      name,
      content:
        name === DATA_ENTRY
          ? JSON.stringify({
              ...JSON.parse(String(content)),
              schemaVersion: 1,
              payments: undefined,
              visits: undefined,
              creditNotes: undefined,
            })
          : content,
    })),
  );
}
