import type { Catalogue } from "../../catalogue";

export const japanese = (): Catalogue<"ja">["survey"] => ({
  errors: {
    openingLimit: "1つの案件の開口部は{{limit}}か所までです。残りは別の案件に入れてください。",
    invalidCut:
      "「{{opening}}」の「{{part}}」が0以下になります。寸法と部材構成を確認してください。",
    shortage: "{{name}}が{{short}}不足しているため、何も記録していません。",
    materialInRecipe: "「{{product}}」にこの材料が使われています。先に部材構成から外してください。",
  },
  styles: {
    pane: "板ガラス",
    fixed: "FIX窓",
    casementLeft: "開き窓（左吊元）",
    casementRight: "開き窓（右吊元）",
    awningTop: "突き出し窓（上吊元）",
    awningBottom: "内倒し窓（下吊元）",
    doorLeft: "ドア（左吊元）",
    doorRight: "ドア（右吊元）",
    sliding: "引違い{{panels}}枚",
    run: "{{panels}}枚連装",
  },
  style: "形式",
});
