import type { Catalogue } from "../../catalogue";

export const korean = (): Catalogue<"ko">["products"] => ({
  one: "품목",
  add: "품목 추가",
  none: "품목 없음",
  empty: "아직 품목이 없습니다",
  nameExample: "복층유리 22mm",
  pricedBy: "단가 기준",
  pricePerUnit: "{{price}}/{{unit}}",
  step: "각 변의 올림 단위",
  minimum: "개당 최소 수량",
  addFraction: "분수 추가",
  duplicateName: "단가는 {{price}}입니다. 이름이 같은 품목은 구별하기 어렵습니다.",
});
