import type { Branding } from "./branding";
import type { DocumentExtras } from "./extras";
import type { PageOptions } from "./page-options";

export const DEFAULT_BRANDING: Branding = {
  logoId: null,
  sealId: null,
  paymentPictureId: null,
  accentColor: null,
  taxNumberLabel: null,
  registrations: [],
  paymentCode: { scheme: null, account: null, bank: null, holder: null },
};

export const DEFAULT_PAGE_OPTIONS: PageOptions = {
  paper: "A4",
  titles: [],
  terms: { quote: null, invoice: null, receipt: null, creditNote: null },
  fieldLabels: [],
  lineCodeLabel: null,
  isWorkDateShown: false,
  isAmountInWordsShown: false,
  isTaxBaseShown: false,
  isSignatureBoxShown: true,
  isSealBesideName: false,
};

export const NO_EXTRAS: DocumentExtras = {
  workDate: null,
  reference: null,
  extraFields: [],
  photos: [],
};
