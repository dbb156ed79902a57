import type { Line, PricedDocument } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Product } from "@panetally/contracts/products/records";
import {
  bareDigits,
  toNumberSearchText,
  toSearchText,
  toSortText,
} from "@panetally/contracts/search";
import type { Material } from "@panetally/contracts/stock/records";
import type { Supplier } from "@panetally/contracts/suppliers/records";

/** What each list searches and sorts. Both a write and the migration to these columns use them. */
export const SEARCH_COLUMNS = {
  client: {
    sortText: ({ name }: Pick<Client, "name">): string => toSortText(name),
    searchText: ({ name, address }: Pick<Client, "name" | "address">): string =>
      toSearchText(name, address),
    contactText: ({ phone, email }: Pick<Client, "phone" | "email">): string =>
      toSearchText(phone, email),
    phoneDigits: ({ phone }: Pick<Client, "phone">): string => bareDigits(phone ?? ""),
  },
  job: {
    searchText: ({ title, siteAddress }: Pick<Job, "title" | "siteAddress">): string =>
      toSearchText(title, siteAddress),
  },
  material: {
    sortText: ({ name }: Pick<Material, "name">): string => toSortText(name),
    searchText: ({ name }: Pick<Material, "name">): string => toSearchText(name),
  },
  product: {
    sortText: ({ name }: Pick<Product, "name">): string => toSortText(name),
    searchText: ({ name, code }: Pick<Product, "name" | "code">): string =>
      toSearchText(name, code),
  },
  supplier: {
    sortText: ({ name }: Pick<Supplier, "name">): string => toSortText(name),
    searchText: ({ name }: Pick<Supplier, "name">): string => toSearchText(name),
  },
  document: {
    searchText: ({ number }: Pick<PricedDocument, "number">): string => toNumberSearchText(number),
  },
  line: {
    searchText: ({ description }: Pick<Line, "description">): string => toSearchText(description),
  },
} as const;
