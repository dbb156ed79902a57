import type { Catalogue } from "../../catalogue";

export const malay = (): Catalogue<"ms">["survey"] => ({
  errors: {
    openingLimit:
      "Satu kerja boleh ada paling banyak {{limit}} bukaan. Masukkan selebihnya dalam kerja lain.",
    invalidCut:
      "“{{part}}” menjadi 0 atau kurang untuk “{{opening}}”. Semak saiz dan komposisinya.",
    shortage: "{{name}} kurang {{short}}, jadi tiada apa-apa direkodkan.",
    materialInRecipe:
      "“{{product}}” menggunakan bahan ini. Keluarkan daripada komposisinya dahulu.",
  },
  styles: {
    pane: "Kaca",
    fixed: "Bingkai tetap",
    casementLeft: "Ayun, engsel kiri",
    casementRight: "Ayun, engsel kanan",
    awningTop: "Jongket, engsel atas",
    awningBottom: "Jongket, engsel bawah",
    doorLeft: "Pintu, engsel kiri",
    doorRight: "Pintu, engsel kanan",
    sliding: "Gelangsar, {{panels}} panel",
    run: "Deretan {{panels}} panel",
  },
  style: "Gaya",
});
