import type { Catalogue } from "../../catalogue";

export const chinese = (): Catalogue<"zh">["orders"] => ({
  title: "采购单",
  orderGlass: "订玻璃",
  orderMaterials: "订材料",
  expectedOn: "预计 {{date}} 到货",
  states: {
    draft: "草稿",
    ordered: "已下单",
    partReceived: "部分到货",
    received: "已到货",
    closed: "已关闭",
    late: "已逾期",
  },
  errors: {
    notDraft: "{{number}} 已下单，不能再改内容。",
    notOrdered: "{{number}} 不在等待到货。",
    hasDeliveries: "{{number}} 已有到货记录，请先撤销。",
    noItems: "{{number}} 已没有内容，请修改或删除。",
    emptyOrder: "采购单至少要有一项。",
    emptyDelivery: "请填写到货数量。",
    deliveryUsed:
      "无法撤销：这次到货有{{name}} {{delivered}}，库存只剩 {{available}}。请先删除相关用料记录。",
    materialOnOrder: "此材料在采购单 {{number}} 中。请先登记到货、关闭或删除该单。",
  },
});
