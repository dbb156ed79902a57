import type { Client } from "@panetally/contracts/clients/records";
import { clientList } from "@panetally/persistence/queries/clients";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { NewClientSheet } from "@/features/client-form/client-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

export type PickedClient = Pick<Client, "id" | "name">;

function ClientOptions(props: PickerOptionsProps<Client>): ReactNode {
  const { t, region } = useLocalizer();
  const queryResult = usePagedQuery(clientList, { region }, { searchStore: props.searchStore });
  return (
    <RecordOptions
      describe={({ name, phone, email }) => ({ title: name, details: [phone ?? email] })}
      empty={{ icon: "clients", title: t("clients.empty") }}
      queryResult={queryResult}
      {...props}
    />
  );
}

type ClientPickerProps = {
  readonly chosenId: string | null;
  readonly onPick: (client: Client) => void;
  readonly onClose: () => void;
};

function ClientPicker({ chosenId, onPick, onClose }: ClientPickerProps): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [adding, setAdding] = useState(false);
  if (adding)
    return (
      <NewClientSheet
        search={searchStore.get()}
        onClose={() => setAdding(false)}
        onSaved={onPick}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("clients.add"), onPress: () => setAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("clients.one")}
    >
      <ClientOptions chosenId={chosenId} onPick={onPick} searchStore={searchStore} />
    </RecordSheet>
  );
}

type ClientFieldProps = {
  readonly field: Field<PickedClient | null>;
  /** Why the client cannot change. */
  readonly lockedBecause?: string;
  readonly onPick: (client: Client) => void;
};

export function ClientField({ field, lockedBecause, onPick }: ClientFieldProps): ReactNode {
  const { t } = useLocalizer();
  const chosen = useValue(field);
  return (
    <PickerField
      disabled={lockedBecause !== undefined}
      field={field}
      hint={lockedBecause}
      label={t("clients.one")}
      shown={chosen?.name}
    >
      {(close) => (
        <ClientPicker
          chosenId={chosen?.id ?? null}
          onClose={close}
          onPick={(client) => {
            field.set(client);
            onPick(client);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
