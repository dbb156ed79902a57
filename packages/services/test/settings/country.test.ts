import { createBaseSettings } from "@panetally/contracts/settings/defaults";
import { Settings } from "@panetally/contracts/settings/records";
import { check } from "@panetally/contracts/validation";
import { listRegions } from "@panetally/i18n/country-names";
import { expect, test } from "vitest";

import { loadInvoicePage } from "../../src/documents/load-printable";
import { applyCountry, createCountrySettings } from "../../src/settings/country-defaults";
import { getDefaultPurchaseTax } from "../../src/settings/purchase-tax";
import { confirmCountry, updateUnitSystem } from "../../src/settings/update-country";
import { updateNumbering } from "../../src/settings/update-settings";
import { readDeviceState } from "../lib/backups";
import { TestDevice } from "../lib/device";
import { readSettings, startIssuing } from "../lib/issuing";

const TVA = [{ name: "TVA", percent: 20_000 }];
const startIn = (region: string) => Object.assign(new TestDevice(), { region }).restart();

test("every region's first settings are valid", () => {
  expect(
    listRegions().filter(
      (region) => !check(Settings, createCountrySettings({ language: "en", region })).ok,
    ),
  ).toEqual([]);
});

test("a first launch charges no tax until the user says so", () => {
  expect(createCountrySettings({ language: "en", region: "AU" })).toMatchObject({
    countryStatus: "assumed",
    defaultTaxPercent: 0,
    pricesIncludeTax: false,
  });
});

test.each([
  ["US", "in"],
  ["GB", "mm"],
])("sizes in %s start in %s", async (region, expected) => {
  expect((await readDeviceState(await startIn(region))).lastMeasure).toBe(expected);
});

test("the measure follows a change of units", async () => {
  const device = await startIn("US");
  await device.run(updateUnitSystem({ unitSystem: "metric" }));
  expect((await readDeviceState(device)).lastMeasure).toBe("mm");
});

test("travelling changes no setting", async () => {
  const device = await startIn("GB");
  const expected = await readSettings(device);
  device.region = "US";
  expect(await readSettings(await device.restart())).toEqual(expected);
});

test("another country replaces all the defaults of the assumed one", () => {
  const applied = applyCountry(createCountrySettings({ language: "en", region: "IN" }), {
    region: "ES",
    tax: null,
  });
  expect(applied).toEqual({
    ...createCountrySettings({ language: "en", region: "ES" }),
    countryStatus: "confirmed",
  });
});

test("accepting a country keeps what the user typed", () => {
  const base = createBaseSettings("fr");
  const own = {
    invoicePrefix: "2026-",
    business: { ...base.business, taxName: "T.V.A." },
    branding: { ...base.branding, registrations: [{ label: "SIRET", value: "123" }] },
  };
  expect(
    applyCountry(
      { ...base, ...own, region: "FR", countryStatus: "kept" },
      { region: "FR", tax: TVA },
    ),
  ).toMatchObject({
    invoicePrefix: "2026-",
    quotePrefix: "DEV-",
    business: { taxName: "T.V.A." },
    branding: {
      registrations: [
        { label: "SIRET", value: "123" },
        { label: "Assureur", value: null },
      ],
    },
  });
});

test("confirming the same country again leaves an option that was switched off", () => {
  const settings = createCountrySettings({ language: "fr", region: "FR" });
  const changed = { ...settings, pageOptions: { ...settings.pageOptions, isWorkDateShown: false } };
  expect(applyCountry(changed, { region: "FR", tax: TVA }).pageOptions.isWorkDateShown).toBe(false);
});

test("a business in France gets each of its rates, once", () => {
  const input = { region: "FR", tax: TVA };
  const { taxes } = applyCountry(applyCountry(createBaseSettings("fr"), input), input);
  expect(taxes.flat().map(({ percent }) => percent)).toEqual([20_000, 10_000, 5500]);
});

test("a country with other decimals keeps each amount's face value", async () => {
  const { device, writeInvoice } = await startIssuing();
  const { id } = await writeInvoice();
  await device.run(confirmCountry({ region: "JP", tax: null }));
  expect((await device.run(loadInvoicePage(id))).html).toContain("¥1,100<");
});

test("an invoice without tax is no tax invoice", async () => {
  const { device, sendInvoice } = await startIssuing("Clear View", startIn("AU"));
  const { id } = await sendInvoice({ taxPercent: 0 });
  expect((await device.run(loadInvoicePage(id))).html).toContain("<h1>Invoice</h1>");
});

test("in India a number of over 16 characters is refused at its prefix", async () => {
  const device = await startIn("IN");
  const numbering = { ...(await readSettings(device)), invoicePrefix: "GLASS/2026-27/" };
  await expect(device.run(updateNumbering(numbering))).rejects.toMatchObject({
    validationIssues: [{ path: "invoicePrefix", code: "numberTooLong", limit: 16 }],
  });
});

test("confirming the same country again keeps a prefix that another language has by default", () => {
  const confirmed = applyCountry(createCountrySettings({ language: "en", region: "BE" }), {
    region: "BE",
    tax: null,
  });
  expect(
    applyCountry({ ...confirmed, invoicePrefix: "FAC-" }, { region: "BE", tax: TVA }).invoicePrefix,
  ).toBe("FAC-");
});

test.each([
  ["€", "€"],
  ["$", "Lek"],
])(
  "an upgraded business in Albania with %s has %s after accepting its country",
  (currencySymbol, expected) => {
    const settings = {
      ...createBaseSettings("en"),
      region: "AL",
      countryStatus: "kept",
      currencySymbol,
    } as const;
    expect(applyCountry(settings, { region: "AL", tax: null }).currencySymbol).toBe(expected);
  },
);

test("correcting the country replaces its taxes and its way of pricing", () => {
  const gst = [{ name: "GST", percent: 10_000 }];
  const inFrance = applyCountry(createBaseSettings("en"), { region: "FR", tax: TVA });
  expect(applyCountry(inFrance, { region: "AU", tax: gst })).toMatchObject({
    taxes: [gst],
    pricesIncludeTax: true,
  });
});

test.each([
  ["GB", "confirmed", 20_000],
  ["DE", "confirmed", 20_000],
  ["US", "confirmed", 0],
  ["GB", "kept", 0],
] as const)(
  "with a tax of 20%% in %s, %s, a purchase starts at %i",
  (region, countryStatus, expected) => {
    const settings = {
      ...createBaseSettings("en"),
      region,
      countryStatus,
      defaultTaxPercent: 20_000,
    };
    expect(getDefaultPurchaseTax(settings)).toBe(expected);
  },
);

test.each([
  ["ja", "上記の金額を正に領収いたしました。"],
  ["en", null],
] as const)("in Japan and %s, a receipt's terms start as %s", (language, expected) => {
  const settings = applyCountry(createCountrySettings({ language, region: "US" }), {
    region: "JP",
    tax: null,
  });
  expect(settings.pageOptions.terms.receipt).toBe(expected);
});
