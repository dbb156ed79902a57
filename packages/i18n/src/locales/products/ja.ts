import type { Catalogue } from "../../catalogue";

export const japanese = (): Catalogue<"ja">["products"] => ({
  one: "商品",
  add: "商品を追加",
  none: "商品なし",
  empty: "商品はまだありません",
  nameExample: "複層ガラス 3+A12+3",
  pricedBy: "単価の単位",
  pricePerUnit: "{{price}}/{{unit}}",
  step: "各辺の切り上げ単位",
  minimum: "1枚あたりの最低数量",
  addFraction: "分数を追加",
  duplicateName: "単価は{{price}}です。同じ名前の商品は見分けにくくなります。",
});
