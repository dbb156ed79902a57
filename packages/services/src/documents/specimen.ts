import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { dueDateFor } from "@panetally/contracts/billing/invoice-status";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import type { Invoice, Line } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import type { BrandingImages } from "@panetally/contracts/documents/inputs";
import type { ClientId, ImageId, InvoiceId, LineId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { UNSETTLED } from "@panetally/contracts/payments/ledger";
import type { Settings } from "@panetally/contracts/settings/records";

import { renderInvoice, type Printable } from "./printable";
import { createSettingsLocalizer } from "./sources";

type SpecimenOptions = {
  /** May hold values that are not saved yet. */
  readonly settings: Settings;
  readonly images: BrandingImages;
  readonly language: Language;
  readonly today: Day;
};

const UNIT_PRICE = 250;

function createInvoice({ settings, today }: SpecimenOptions, description: string): Invoice {
  const line: Line = {
    id: "" as LineId,
    description,
    code: null,
    quantity: 2 * THOUSANDTHS,
    unit: null,
    unitPrice: UNIT_PRICE * 10 ** settings.currencyDecimals,
    sizes: null,
    taxParts: null,
    option: null,
  };
  return {
    ...NOT_FROZEN,
    ...NO_EXTRAS,
    ...UNSETTLED,
    id: "" as InvoiceId,
    clientId: "" as ClientId,
    jobId: null,
    number: documentNumber(settings.invoicePrefix, settings.nextInvoiceSeq),
    status: "draft",
    issueDate: today,
    isIssueDateFixed: false,
    dueDate: dueDateFor(today, settings.paymentTermsDays),
    workDate: settings.pageOptions.isWorkDateShown ? today : null,
    lines: [line],
    discountType: "none",
    discountValue: 0,
    taxPercent: settings.defaultTaxPercent,
    taxParts: settings.defaultTaxParts,
    pricesIncludeTax: settings.pricesIncludeTax,
    note: null,
    isDeposit: false,
    isFinal: false,
    isQuoteShare: false,
    isQuoteChanged: false,
    deductions: [],
    lastPaidAt: null,
    lastPaymentMethod: null,
  };
}

/** An invoice of one line to nobody, which shows what the settings do to a page. */
export function renderSpecimen(options: SpecimenOptions): Printable {
  const { settings, images, language } = options;
  const { t } = createSettingsLocalizer(settings, language);
  const imageIds = {
    logoId: "logo" as ImageId,
    sealId: "seal" as ImageId,
    paymentPictureId: "paymentPicture" as ImageId,
  };
  return renderInvoice(
    {
      settings: { ...settings, branding: { ...settings.branding, ...imageIds } },
      client: {
        name: t("document.client"),
        address: null,
        phone: null,
        email: null,
        taxNumber: null,
        isCompany: null,
        documentLanguage: language,
      },
      job: null,
      letterhead: null,
      invoice: createInvoice(options, t("jobs.types.window")),
    },
    new Map(
      Object.entries(images).flatMap(([key, base64]) => (base64 === null ? [] : [[key, base64]])),
    ),
  );
}
