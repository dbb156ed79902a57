import { attempt, StorageFailed } from "@panetally/contracts/errors";
import * as Cause from "effect/Cause";
import * as Effect from "effect/Effect";

import type { Connection } from "../connection";
import { checkIntegrity } from "./file-operations";

type DamageDetector = {
  /** Resolves when damage is first found. */
  readonly damageFound: Promise<void>;
  readonly isDamageFound: () => boolean;
  readonly reportDamage: () => void;
  /** Checks the file if `effect` has a storage failure or a defect. The caller holds the connection. */
  readonly diagnose: <Value, Failure, Needs>(
    effect: Effect.Effect<Value, Failure, Needs>,
  ) => Effect.Effect<Value, Failure | StorageFailed, Needs>;
};

/** A damaged page can cause any error, including a failed constraint or a null in a required field. */
export function createDamageDetector(connection: Connection): DamageDetector {
  let isDamageFound = false;
  let resolveDamageFound = () => {};
  const damageFound = new Promise<void>((resolve) => (resolveDamageFound = resolve));

  function reportDamage(): void {
    isDamageFound = true;
    resolveDamageFound();
  }

  const isCausedByDamage = (cause: Cause.Cause<unknown>) => {
    const error = Cause.squash(cause);
    const isStorageFailure = error instanceof StorageFailed;
    if (isStorageFailure && (error.damaged || error.diskFull)) return Effect.succeed(error.damaged);
    if (!isStorageFailure && !Cause.hasDies(cause)) return Effect.succeed(false);
    return attempt(async () => isDamageFound || !(await checkIntegrity(connection))).pipe(
      Effect.orElseSucceed(() => false),
    );
  };

  return {
    damageFound,
    isDamageFound: () => isDamageFound,
    reportDamage,
    diagnose: (effect) =>
      Effect.catchCause(
        effect,
        Effect.fnUntraced(function* (cause) {
          if (!(yield* isCausedByDamage(cause))) return yield* Effect.failCause(cause);
          reportDamage();
          return yield* new StorageFailed({
            damaged: true,
            diskFull: false,
            cause: Cause.squash(cause),
          });
        }),
      ),
  };
}
