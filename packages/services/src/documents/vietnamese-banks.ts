import { Banks, VietQRStatus } from "vietnam-qr-pay";

export type Bank = { readonly bin: string; readonly name: string };

/** The banks that can receive a VietQR transfer, by name. */
export const listVietQrBanks = (): ReadonlyArray<Bank> =>
  Banks.filter(
    ({ deprecated, vietQRStatus }) => !deprecated && vietQRStatus !== VietQRStatus.NOT_SUPPORTED,
  )
    .map(({ bin, shortName }) => ({ bin, name: shortName }))
    .sort((left, right) => left.name.localeCompare(right.name));
