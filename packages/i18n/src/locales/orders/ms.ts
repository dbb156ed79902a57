import type { Catalogue } from "../../catalogue";

export const malay = (): Catalogue<"ms">["orders"] => ({
  title: "Pesanan",
  orderGlass: "Pesan kaca",
  orderMaterials: "Pesan bahan",
  expectedOn: "Dijangka tiba {{date}}",
  states: {
    draft: "Draf",
    ordered: "Dipesan",
    partReceived: "Separa diterima",
    received: "Diterima",
    closed: "Ditutup",
    late: "Lewat",
  },
  errors: {
    notDraft: "{{number}} sudah dipesan, jadi itemnya tidak boleh diubah.",
    notOrdered: "{{number}} tidak menunggu penghantaran.",
    hasDeliveries: "{{number}} sudah ada penghantaran. Batalkannya dahulu.",
    noItems: "Tiada item lagi dalam {{number}}. Sunting atau padamkannya.",
    emptyOrder: "Masukkan sekurang-kurangnya satu item.",
    emptyDelivery: "Masukkan apa yang tiba.",
    deliveryUsed:
      "Penghantaran ini tidak boleh dibatalkan: {{name}} tiba {{delivered}}, dan stok tinggal {{available}}. Padam penggunaannya dahulu.",
    materialOnOrder:
      "Bahan ini ada dalam pesanan {{number}}. Terima, tutup atau padam pesanan itu dahulu.",
  },
});
