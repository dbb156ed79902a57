import type { MaterialId } from "@panetally/contracts/ids";
import { materialWithName } from "@panetally/persistence/queries/stock";

import { createSaveQuestion, type InputQuestion } from "@/components/form/questions";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";

/** Returns the function that queries `name` if a material other than `excludedId` already has it. */
export function useDuplicateQuestions(): (
  name: string,
  excludedId?: MaterialId,
) => Promise<ReadonlyArray<InputQuestion>> {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { read } = useDatabase();

  return async (name, excludedId) => {
    // If the database cannot be read, the save that follows reports it.
    const other = await read(materialWithName, { name, excludedId: excludedId ?? "" }).catch(
      () => null,
    );
    if (other === null) return [];
    const message =
      other.archivedAt === null
        ? t("inventory.duplicate.inUse", {
            quantity: format.quantityOf(other.quantity, other.unit),
          })
        : t("inventory.duplicate.archived");
    return [
      createSaveQuestion(t("inventory.duplicate.title", { name: other.name }), message, localizer),
    ];
  };
}
