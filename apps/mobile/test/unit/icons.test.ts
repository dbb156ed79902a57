import { expect, test } from "vitest";

import { ICONS } from "@/components/ui/icons";

// `@hugeicons/react-native` omits any other element, such as `ellipse`, without an error.
const RENDERED_TAGS = ["path", "circle", "rect", "line", "g"];

test("each icon uses only SVG elements that the icon component renders", () => {
  const incompleteIcons = Object.entries(ICONS)
    .filter(([, elements]) => elements.some(([tag]) => !RENDERED_TAGS.includes(tag)))
    .map(([name]) => name);

  expect(incompleteIcons).toEqual([]);
});
