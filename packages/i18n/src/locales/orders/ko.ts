import type { Catalogue } from "../../catalogue";

export const korean = (): Catalogue<"ko">["orders"] => ({
  title: "발주",
  orderGlass: "유리 발주",
  orderMaterials: "자재 발주",
  expectedOn: "{{date}} 입고 예정",
  states: {
    draft: "작성 중",
    ordered: "발주 완료",
    partReceived: "일부 입고",
    received: "입고 완료",
    closed: "마감",
    late: "지연",
  },
  errors: {
    notDraft: "발주를 마친 {{number}}의 품목은 바꿀 수 없습니다.",
    notOrdered: "입고 대기 중인 발주가 아닙니다({{number}}).",
    hasDeliveries: "{{number}}에 입고 기록이 있습니다. 먼저 입고를 취소하세요.",
    noItems: "{{number}}에 남은 품목이 없습니다. 수정하거나 삭제하세요.",
    emptyOrder: "품목을 하나 이상 넣으세요.",
    emptyDelivery: "입고된 수량을 입력하세요.",
    deliveryUsed:
      "취소할 수 없습니다. {{name}} 입고량은 {{delivered}}인데 재고는 {{available}}뿐입니다. 먼저 사용 기록을 삭제하세요.",
    materialOnOrder: "이 자재는 발주 {{number}}에 들어 있습니다. 먼저 입고, 마감 또는 삭제하세요.",
  },
});
