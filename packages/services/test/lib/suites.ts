import { REPOSITORIES } from "@panetally/persistence/test/repositories";
import { describe, expect } from "vitest";

import type { Action } from "../../src/action";
import { booksOn, type Books, type SqliteBooks } from "./books";

/** Declares the suite once for each repository. `open` gives fresh books. */
export const onEachRepository = (title: string, suite: (open: () => Promise<Books>) => void) =>
  describe.each(REPOSITORIES)(`${title} (%s)`, (_name, openRepository) =>
    suite(async () => booksOn(await openRepository())),
  );

/** Fails each statement of the action in turn, expecting no change, and then lets it through. */
export const expectAllOrNothing = async <Value>(books: SqliteBooks, action: Action<Value>) => {
  const before = await books.snapshot();
  for (let nth = 1; ; nth++) {
    books.connection.failAt(nth);
    const outcome = await books.runAction(action);
    if (!books.connection.mend()) {
      if (!outcome.ok) throw outcome.failure;
      expect(await books.snapshot()).not.toEqual(before);
      return outcome.value;
    }
    expect(outcome, `statement ${nth}`).toMatchObject({ failure: { _tag: "StorageFailed" } });
    expect(await books.snapshot(), `statement ${nth}`).toEqual(before);
  }
};
