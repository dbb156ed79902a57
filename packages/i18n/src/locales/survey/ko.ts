import type { Catalogue } from "../../catalogue";

export const korean = (): Catalogue<"ko">["survey"] => ({
  errors: {
    openingLimit: "작업 하나에 개구부는 {{limit}}개까지입니다. 나머지는 다른 작업에 넣으세요.",
    invalidCut: "“{{opening}}”의 “{{part}}” 길이가 0 이하입니다. 치수와 자재 구성을 확인하세요.",
    shortage: "{{name}} 재고가 {{short}} 부족하여 아무것도 기록하지 않았습니다.",
    materialInRecipe: "“{{product}}”에 이 자재가 쓰입니다. 먼저 자재 구성에서 빼세요.",
  },
  styles: {
    pane: "판유리",
    fixed: "고정창",
    casementLeft: "여닫이창, 왼쪽 경첩",
    casementRight: "여닫이창, 오른쪽 경첩",
    awningTop: "프로젝트창, 위 경첩",
    awningBottom: "틸트창, 아래 경첩",
    doorLeft: "문, 왼쪽 경첩",
    doorRight: "문, 오른쪽 경첩",
    sliding: "미서기 {{panels}}짝",
    run: "{{panels}}장 연속",
  },
  style: "형태",
});
