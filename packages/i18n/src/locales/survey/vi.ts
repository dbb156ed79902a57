import type { Catalogue } from "../../catalogue";

export const vietnamese = (): Catalogue<"vi">["survey"] => ({
  errors: {
    openingLimit:
      "Mỗi công việc có tối đa {{limit}} ô cửa. Hãy đưa phần còn lại vào công việc khác.",
    invalidCut: "“{{part}}” của “{{opening}}” ra 0 hoặc âm. Hãy kiểm tra kích thước và định mức.",
    shortage: "{{name}} còn thiếu {{short}} nên chưa ghi gì cả.",
    materialInRecipe: "“{{product}}” dùng vật tư này. Hãy bỏ nó khỏi định mức trước.",
  },
  styles: {
    pane: "Tấm kính",
    fixed: "Khung cố định",
    casementLeft: "Mở quay, bản lề trái",
    casementRight: "Mở quay, bản lề phải",
    awningTop: "Mở hất, bản lề trên",
    awningBottom: "Mở lật, bản lề dưới",
    doorLeft: "Cửa đi, bản lề trái",
    doorRight: "Cửa đi, bản lề phải",
    sliding: "Lùa, {{panels}} cánh",
    run: "Dãy {{panels}} tấm",
  },
  style: "Kiểu",
});
