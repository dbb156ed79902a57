import { ClientInput, ClientRef } from "@panetally/contracts/clients/inputs";
import type { Client } from "@panetally/contracts/clients/records";
import type { ClientId } from "@panetally/contracts/ids";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";

import { getRecordOrFail, service, type Service } from "../action";
import { translateDraftDeposits } from "../billing/deposit-language";
import { newId, now } from "../environment";

export const saveClient: Service<ClientInput, Client> = service(
  ClientInput,
  function* (input, transaction) {
    const before =
      input.id === null ? undefined : yield* getRecordOrFail(transaction, "client", input.id);
    const moment = yield* now;
    const client = {
      ...input,
      id: input.id ?? (yield* newId<ClientId>()),
      createdAt: before?.createdAt ?? moment,
      updatedAt: moment,
    };
    yield* transaction.save("client", [client]);
    if (before !== undefined && before.documentLanguage !== client.documentLanguage) {
      const { language } = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
      yield* translateDraftDeposits(transaction, client.id, {
        from: before.documentLanguage ?? language,
        to: client.documentLanguage ?? language,
      });
    }
    return client;
  },
);

export const deleteClient: Service<ClientRef> = service(ClientRef, function* ({ id }, transaction) {
  yield* getRecordOrFail(transaction, "client", id);
  yield* transaction.delete("client", { id });
  yield* transaction.delete("editorDraft", { ownerId: id });
});
