import { isCompanyClient } from "@panetally/contracts/clients/company";
import type { Client } from "@panetally/contracts/clients/records";
import { SignatureInput } from "@panetally/contracts/documents/signature";
import type { Localizer } from "@panetally/i18n/localizer";
import type { Action } from "@panetally/services/action";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FormActions } from "@/components/form/form-actions";
import { TextField } from "@/components/form/text-field";
import { useDiscard } from "@/components/form/use-discard";
import { useForm } from "@/components/form/use-form";
import { useBrowserBackGuard } from "@/components/form/use-leave-guard";
import { FullScreen } from "@/components/ui/full-screen";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import { LocalizerContext, useLocalizer } from "@/hooks/use-localizer";
import { KeyboardAwareScrollView } from "@/lib/keyboard";
import { GUTTER } from "@/theme/tokens";

import { SignaturePad } from "./signature-pad";

type SigningProps = {
  readonly client: Client;
  /** Every other text is in the client's language too. */
  readonly title: string;
  /** What the signature means. */
  readonly statement: string;
  readonly saveLabel: string;
  readonly save: (signature: SignatureInput) => Action<unknown>;
  readonly onSaved: () => void;
  readonly onClose: () => void;
  /** What the client is signing. */
  readonly children?: ReactNode;
};

function SigningForm({
  client,
  title,
  statement,
  saveLabel,
  save,
  onSaved,
  onClose,
  children,
}: SigningProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({
    initial: { name: isCompanyClient(client) ? "" : client.name, path: "" },
    schema: SignatureInput,
    toInput: (values) => values,
    save,
    onSaved,
  });
  const discard = useDiscard(form);
  useBrowserBackGuard(form);
  const close = (): void => discard(onClose);
  const footer = (
    <>
      <SignaturePad field={form.at("path")} />
      <FormActions form={form} saveLabel={saveLabel} />
    </>
  );

  return (
    <Overlay label={title} onDismiss={close}>
      <FullScreen footer={footer} onClose={close} title={title}>
        <KeyboardAwareScrollView
          bottomOffset={GUTTER}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.content}>
            <Text>{statement}</Text>
            <TextField content="name" field={form.at("name")} label={t("signing.name")} />
            {children}
          </View>
        </KeyboardAwareScrollView>
      </FullScreen>
    </Overlay>
  );
}

/** The screen that is handed to the client. `localizer` is for their language. */
export function SigningOverlay({
  localizer,
  ...props
}: SigningProps & { readonly localizer: Localizer }): ReactNode {
  return (
    <LocalizerContext value={localizer}>
      <SigningForm {...props} />
    </LocalizerContext>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, padding: GUTTER } });
