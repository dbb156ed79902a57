import type { Catalogue } from "../../catalogue";

export const chinese = (): Catalogue<"zh">["survey"] => ({
  errors: {
    openingLimit: "一个工程最多 {{limit}} 个洞口，其余请放到另一个工程。",
    invalidCut: "“{{opening}}”的“{{part}}”算出来不大于 0。请检查尺寸和用料。",
    shortage: "{{name}}还差 {{short}}，因此未记录任何用料。",
    materialInRecipe: "“{{product}}”用到了这种材料，请先从其用料中移除。",
  },
  styles: {
    pane: "单片玻璃",
    fixed: "固定窗",
    casementLeft: "平开窗，左铰链",
    casementRight: "平开窗，右铰链",
    awningTop: "上悬窗",
    awningBottom: "下悬窗",
    doorLeft: "门，左铰链",
    doorRight: "门，右铰链",
    sliding: "推拉，{{panels}} 扇",
    run: "连排 {{panels}} 片",
  },
  style: "样式",
});
