import type { Connection } from "../connection";

/** The fitting takes its job's id, so that a database and its backup convert to equal records. */
export const ADD_MISSING_FITTINGS = `
  INSERT INTO visits (id, job_id, kind, first_day, last_day)
  SELECT id, id, 'fitting', scheduled_date, scheduled_date FROM jobs
  WHERE scheduled_date IS NOT NULL AND id NOT IN (SELECT job_id FROM visits WHERE kind = 'fitting') ORDER BY seq
  ON CONFLICT (id) DO NOTHING`;

const DEMOTE_EXTRA_FITTINGS = `
  UPDATE visits SET kind = 'other'
  WHERE kind = 'fitting' AND seq NOT IN (SELECT min(seq) FROM visits WHERE kind = 'fitting' GROUP BY job_id)`;

const COPY_FITTING_DAYS = `
  UPDATE jobs SET scheduled_date = first_day, report_day = first_day FROM visits
  WHERE job_id = jobs.id AND kind = 'fitting' AND scheduled_date IS NOT first_day`;

/** For a restored database: gives each scheduled job one fitting, which starts on its scheduled date. */
export const reconcileFittings = (connection: Connection): Promise<void> =>
  connection.exec([DEMOTE_EXTRA_FITTINGS, COPY_FITTING_DAYS, ADD_MISSING_FITTINGS].join(";"));
