import type { Catalogue } from "../../catalogue";

export const vietnamese = (): Catalogue<"vi">["products"] => ({
  one: "Sản phẩm",
  add: "Thêm sản phẩm",
  none: "Không chọn sản phẩm",
  empty: "Chưa có sản phẩm",
  nameExample: "Cửa lùa 2 cánh",
  pricedBy: "Tính giá theo",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Làm tròn lên mỗi cạnh theo bội số của",
  minimum: "Mức tối thiểu mỗi tấm",
  addFraction: "Thêm phần lẻ",
  duplicateName: "Giá hiện tại là {{price}}. Hai sản phẩm trùng tên sẽ khó phân biệt.",
});
