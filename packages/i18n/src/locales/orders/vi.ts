import type { Catalogue } from "../../catalogue";

export const vietnamese = (): Catalogue<"vi">["orders"] => ({
  title: "Đơn đặt hàng",
  orderGlass: "Đặt kính",
  orderMaterials: "Đặt vật tư",
  expectedOn: "Dự kiến về {{date}}",
  states: {
    draft: "Nháp",
    ordered: "Đã đặt",
    partReceived: "Nhận một phần",
    received: "Đã nhận",
    closed: "Đã đóng",
    late: "Trễ hẹn",
  },
  errors: {
    notDraft: "{{number}} đã đặt nên không thể đổi nội dung.",
    notOrdered: "{{number}} không chờ giao hàng.",
    hasDeliveries: "{{number}} đã có đợt giao. Hãy hoàn tác trước.",
    noItems: "{{number}} không còn mặt hàng nào. Hãy sửa hoặc xóa.",
    emptyOrder: "Đơn cần ít nhất một mặt hàng.",
    emptyDelivery: "Hãy nhập số hàng đã về.",
    deliveryUsed:
      "Không thể hoàn tác: đợt này giao {{delivered}} {{name}}, mà kho chỉ còn {{available}}. Hãy xóa các lần dùng trước.",
    materialOnOrder:
      "Vật tư này đang có trong đơn {{number}}. Hãy nhận, đóng hoặc xóa đơn đó trước.",
  },
});
