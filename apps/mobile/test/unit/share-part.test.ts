import { createLocalizer } from "@panetally/i18n/localizer";
import { beforeEach, expect, test, vi } from "vitest";

import { sharePart } from "@/features/backup/share-part";
import { shareFile } from "@/lib/share-file";

vi.mock("@/lib/share-file", () => ({ shareFile: vi.fn(async () => "offered") }));
beforeEach(() => void vi.clearAllMocks());

const { t } = createLocalizer({
  language: "en",
  region: "US",
  currency: { symbol: "$", decimals: 2 },
});

/** Shares part 2 of 5, and gives `answers` to its questions in turn. */
async function shareWithAnswers(...answers: boolean[]) {
  const titles: string[] = [];
  const askQuestion = async ({ title }: { title: string }) => answers[titles.push(title) - 1]!;
  const isSaved = await sharePart(
    { directory: "backups", name: "a.zip" },
    { number: 2, count: 5 },
    askQuestion,
    t,
  );
  return { isSaved, titles, shareCount: vi.mocked(shareFile).mock.calls.length };
}

test("the question names the part", async () => {
  expect(await shareWithAnswers(true)).toEqual({
    isSaved: true,
    titles: ["Did you save part 2 of 5?"],
    shareCount: 1,
  });
});

test("a part that was not saved can be shared again", async () => {
  expect(await shareWithAnswers(false, true, true)).toMatchObject({ isSaved: true, shareCount: 2 });
});

test("stopping leaves the part unsaved", async () => {
  expect(await shareWithAnswers(false, false)).toMatchObject({ isSaved: false, shareCount: 1 });
});
