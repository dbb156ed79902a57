import type { Catalogue } from "../../catalogue";

export const indonesian = (): Catalogue<"id">["orders"] => ({
  title: "Pesanan",
  orderGlass: "Pesan kaca",
  orderMaterials: "Pesan material",
  expectedOn: "Perkiraan tiba {{date}}",
  states: {
    draft: "Draf",
    ordered: "Dipesan",
    partReceived: "Diterima sebagian",
    received: "Diterima",
    closed: "Ditutup",
    late: "Terlambat",
  },
  errors: {
    notDraft: "{{number}} sudah dipesan, jadi isinya tidak bisa diubah.",
    notOrdered: "{{number}} tidak sedang menunggu pengiriman.",
    hasDeliveries: "{{number}} sudah punya pengiriman. Batalkan itu dulu.",
    noItems: "{{number}} sudah kosong. Ubah atau hapus.",
    emptyOrder: "Isi pesanan dengan sedikitnya satu barang.",
    emptyDelivery: "Isi barang yang datang.",
    deliveryUsed:
      "Pengiriman ini tidak bisa dibatalkan: {{name}} datang {{delivered}}, dan stok tinggal {{available}}. Hapus dulu pemakaiannya.",
    materialOnOrder:
      "Material ini ada di pesanan {{number}}. Terima, tutup, atau hapus pesanan itu dulu.",
  },
});
