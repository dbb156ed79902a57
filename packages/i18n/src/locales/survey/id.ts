import type { Catalogue } from "../../catalogue";

export const indonesian = (): Catalogue<"id">["survey"] => ({
  errors: {
    openingLimit:
      "Satu pekerjaan paling banyak {{limit}} bukaan. Masukkan sisanya ke pekerjaan lain.",
    invalidCut:
      "“{{part}}” menjadi 0 atau kurang untuk “{{opening}}”. Periksa ukuran dan komposisinya.",
    shortage: "{{name}} kurang {{short}}, jadi tidak ada yang dicatat.",
    materialInRecipe: "“{{product}}” memakai bahan ini. Keluarkan dulu dari komposisinya.",
  },
  styles: {
    pane: "Kaca",
    fixed: "Kusen mati",
    casementLeft: "Ayun, engsel kiri",
    casementRight: "Ayun, engsel kanan",
    awningTop: "Jungkit, engsel atas",
    awningBottom: "Jungkit, engsel bawah",
    doorLeft: "Pintu, engsel kiri",
    doorRight: "Pintu, engsel kanan",
    sliding: "Geser, {{panels}} daun",
    run: "Deret {{panels}} panel",
  },
  style: "Model",
});
