import { DATA_ENTRY, type BusinessRecords } from "@panetally/contracts/backup/format";
import { localDay } from "@panetally/contracts/days";

import { sampleZip } from "../../apps/mobile/test/lib/backup";
import { unzip, createZip } from "../../packages/services/test/lib/zip";

/** A backup of today that release 1 also restores. It ignores the fields that later formats have added. */
export async function createFormat1Zip(business: BusinessRecords): Promise<Buffer> {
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
