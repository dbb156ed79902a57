import { hasSameNameAndNumber } from "@panetally/contracts/clients/duplicates";
import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { Client } from "@panetally/contracts/clients/records";
import { clientsWithName } from "@panetally/persistence/queries/clients";

import { createSaveQuestion, type InputQuestion } from "@/components/form/questions";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";

/** Returns the function that queries an input with another client's name and number. An edit of one that already did is not queried. */
export function useDuplicateClientQuestions(
  stored: Partial<Client>,
): (input: ClientInput) => Promise<ReadonlyArray<InputQuestion>> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { read } = useDatabase();

  return async (input) => {
    const isUnchanged =
      input.id !== null && input.name === stored.name && input.phone === stored.phone;
    if (input.phone === null || isUnchanged) return [];
    // If the database cannot be read, the save that follows reports it.
    const namesakes = await read(clientsWithName, { name: input.name }).catch(() => []);
    const other = namesakes.find(
      (client) => client.id !== input.id && hasSameNameAndNumber(input, client),
    );
    if (other === undefined) return [];
    const message = `${other.phone}\n${t("clients.duplicate")}`;
    return [
      createSaveQuestion(t("inventory.duplicate.title", { name: other.name }), message, localizer),
    ];
  };
}
