import type { Catalogue } from "../../catalogue";

export const japanese = (): Catalogue<"ja">["orders"] => ({
  title: "発注",
  orderGlass: "ガラスを発注",
  orderMaterials: "資材を発注",
  expectedOn: "納期 {{date}}",
  states: {
    draft: "下書き",
    ordered: "発注済み",
    partReceived: "一部納品",
    received: "納品済み",
    closed: "打ち切り",
    late: "納期遅れ",
  },
  errors: {
    notDraft: "{{number}}は発注済みのため、内容を変更できません。",
    notOrdered: "{{number}}は納品待ちではありません。",
    hasDeliveries: "{{number}}には納品があります。先に納品を取り消してください。",
    noItems: "{{number}}には品目がありません。編集するか削除してください。",
    emptyOrder: "品目を1つ以上入れてください。",
    emptyDelivery: "届いた数量を入力してください。",
    deliveryUsed:
      "取り消せません。{{name}}は{{delivered}}納品されましたが、在庫は{{available}}です。先に使用記録を削除してください。",
    materialOnOrder:
      "この資材は発注{{number}}に含まれています。先に納品の記録、打ち切り、または削除をしてください。",
  },
});
