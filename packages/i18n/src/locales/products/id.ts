import type { Catalogue } from "../../catalogue";

export const indonesian = (): Catalogue<"id">["products"] => ({
  one: "Produk",
  add: "Produk baru",
  none: "Tanpa produk",
  empty: "Belum ada produk",
  nameExample: "Jendela geser 2 daun",
  pricedBy: "Harga per",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Bulatkan tiap sisi ke atas ke kelipatan",
  minimum: "Minimum per buah",
  addFraction: "Tambah pecahan",
  duplicateName: "Harganya {{price}}. Dua produk bernama sama sulit dibedakan.",
});
