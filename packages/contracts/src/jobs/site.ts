import type { Client } from "../clients/records";
import type { Job } from "./records";

export const getSiteAddress = (
  job: Pick<Job, "siteAddress">,
  client: Pick<Client, "address">,
): string | null => job.siteAddress ?? client.address;
