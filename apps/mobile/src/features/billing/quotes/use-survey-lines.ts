import type { Job } from "@panetally/contracts/jobs/records";
import type { Survey } from "@panetally/contracts/openings/quote-lines";

import type { DocumentValues } from "@/features/billing/editor/document-values";
import { applySurvey } from "@/features/billing/editor/product-lines";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

/** Returns the function that brings a quote's lines up to date with `survey`. */
export function useSurveyLines(
  job: Job,
  survey: Survey,
): <Values extends DocumentValues>(values: Values) => Values {
  const { numbers } = useLocalizer();
  const settings = useSettings();
  return (values) => ({
    ...values,
    lines: applySurvey(values, survey, { settings, numbers, defaultDescription: job.title }),
  });
}
