import type { Catalogue } from "../../catalogue";

export const chinese = (): Catalogue<"zh">["products"] => ({
  one: "产品",
  add: "新建产品",
  none: "不选产品",
  empty: "还没有产品",
  nameExample: "中空玻璃 5+12A+5",
  pricedBy: "计价单位",
  pricePerUnit: "{{price}}/{{unit}}",
  step: "每边进位到此数的倍数",
  minimum: "每件最低计费量",
  addFraction: "加上分数",
  duplicateName: "它的价格是 {{price}}。同名的两个产品不易区分。",
});
