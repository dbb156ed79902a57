import { backup } from "./en/backup";
import { billing } from "./en/billing";
import { clients } from "./en/clients";
import { common } from "./en/common";
import { dashboard } from "./en/dashboard";
import { document } from "./en/document";
import { errors } from "./en/errors";
import { expenses } from "./en/expenses";
import { inventory } from "./en/inventory";
import { jobs } from "./en/jobs";
import { photos } from "./en/photos";
import { reports } from "./en/reports";
import { settings } from "./en/settings";
import { units } from "./en/units";

export const english = {
  backup,
  billing,
  clients,
  common,
  dashboard,
  document,
  errors,
  expenses,
  inventory,
  jobs,
  photos,
  reports,
  settings,
  units,
} as const;
