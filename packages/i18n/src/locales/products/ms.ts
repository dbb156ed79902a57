import type { Catalogue } from "../../catalogue";

export const malay = (): Catalogue<"ms">["products"] => ({
  one: "Produk",
  add: "Produk baharu",
  none: "Tiada produk",
  empty: "Belum ada produk",
  nameExample: "Tingkap gelangsar 2 panel",
  pricedBy: "Harga per",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Bundarkan setiap sisi ke atas kepada gandaan",
  minimum: "Minimum bagi setiap keping",
  addFraction: "Tambah pecahan",
  duplicateName: "Harganya {{price}}. Dua produk yang sama nama sukar dibezakan.",
});
