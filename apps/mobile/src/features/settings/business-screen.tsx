import { AccentColor, PaymentCode, Registration } from "@panetally/contracts/documents/branding";
import { MAX_REGISTRATIONS } from "@panetally/contracts/documents/constants";
import { BusinessInput, type BrandingImages } from "@panetally/contracts/documents/inputs";
import { Business, type Settings } from "@panetally/contracts/settings/records";
import { decodeOr } from "@panetally/contracts/validation";
import { renderSpecimen } from "@panetally/services/documents/specimen";
import { updateBusiness } from "@panetally/services/settings/update-business";
import type { ReactNode } from "react";

import { ContactFields, contactValues } from "@/components/form/contact-fields";
import { FormScreen } from "@/components/form/form-screen";
import {
  AddLabelledValue,
  LabelledValueFields,
  removeBlankRows,
} from "@/components/form/labelled-value-fields";
import { MoreFields } from "@/components/form/more-fields";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Loaded } from "@/components/ui/loaded";
import { AccentColorField } from "@/features/business-form/accent-color-field";
import {
  createBrandingInput,
  createBrandingValues,
  toAccentColor,
  type BrandingValues,
} from "@/features/business-form/branding-values";
import { ImageField } from "@/features/business-form/image-field";
import { PaymentCodeFields } from "@/features/business-form/payment-code-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

import { LivePreview } from "./live-preview";
import { useBrandingImages } from "./use-branding-images";

/** A value that is not valid yet leaves its part of the preview as it is stored. */
function applyValues(settings: Settings, values: { readonly branding: BrandingValues }): Settings {
  const { registrations, paymentCode, accentColor, taxNumberLabel } = values.branding;
  return {
    ...settings,
    business: decodeOr(Business, values, settings.business),
    branding: {
      ...settings.branding,
      registrations: registrations.flatMap((registration) =>
        decodeOr(Registration, registration, []),
      ),
      paymentCode: decodeOr(PaymentCode, paymentCode, settings.branding.paymentCode),
      accentColor: decodeOr(AccentColor, toAccentColor(accentColor), null),
      taxNumberLabel: taxNumberLabel.trim() || null,
    },
  };
}

function BusinessForm({ images }: { readonly images: BrandingImages }): ReactNode {
  const { t, language } = useLocalizer();
  const settings = useSettings();
  const today = useToday();
  const { business, branding, pageOptions } = settings;
  const showSaved = useShowSaved(true);
  const form = useForm({
    initial: {
      ...contactValues(business),
      taxName: business.taxName ?? "",
      paymentInstructions: business.paymentInstructions ?? "",
      branding: createBrandingValues(branding),
      images,
    },
    schema: BusinessInput,
    toInput: (values) => ({ ...values, branding: createBrandingInput(values.branding) }),
    save: updateBusiness,
    onSaved: () => showSaved("/more/settings"),
  });
  const brandingField = form.at("branding");
  const imagesField = form.at("images");
  const taxNumberLabel = useValue(brandingField.at("taxNumberLabel")).trim();
  const sealField = <ImageField field={imagesField.at("seal")} kind="seal" />;
  const paymentCodeFields = (
    <PaymentCodeFields
      field={brandingField.at("paymentCode")}
      picture={imagesField.at("paymentPicture")}
    />
  );
  const isSealVisible = pageOptions.isSealBesideName || images.seal !== null;
  const isPaymentCodeVisible = branding.paymentCode.scheme !== null;

  const submit = (): void => {
    removeBlankRows(brandingField.at("registrations"));
    form.submit();
  };

  return (
    <FormScreen form={{ ...form, submit }} title={t("settings.business.title")}>
      <LivePreview
        form={form}
        render={(values) =>
          renderSpecimen({
            settings: applyValues(settings, values),
            images: values.images,
            language,
            today,
          })
        }
      />
      <TextField content="name" field={form.at("name")} label={t("settings.business.name")} />
      <ImageField field={imagesField.at("logo")} kind="logo" />
      {isSealVisible ? sealField : null}
      <ContactFields form={form} />
      <TextField
        content="code"
        field={form.at("taxNumber")}
        label={taxNumberLabel || t("clients.taxNumber")}
      />
      <LabelledValueFields field={brandingField.at("registrations")} />
      <AddLabelledValue
        field={brandingField.at("registrations")}
        label={t("settings.business.addNumber")}
        limit={MAX_REGISTRATIONS}
      />
      <TextField
        content="code"
        field={form.at("taxName")}
        hint={t("settings.business.taxNameHint")}
        label={t("settings.business.taxName")}
      />
      <TextField
        content="lines"
        field={form.at("paymentInstructions")}
        hint={t("settings.business.paymentHint")}
        label={t("settings.business.paymentInstructions")}
      />
      {isPaymentCodeVisible ? paymentCodeFields : null}
      <MoreFields isExpanded={branding.accentColor !== null} label={t("settings.business.more")}>
        {isPaymentCodeVisible ? null : paymentCodeFields}
        <AccentColorField field={brandingField.at("accentColor")} />
        {isSealVisible ? null : sealField}
        <TextField
          field={brandingField.at("taxNumberLabel")}
          label={t("settings.business.taxNumberLabel")}
        />
      </MoreFields>
    </FormScreen>
  );
}

export function BusinessScreen(): ReactNode {
  return (
    <Loaded queryResult={useBrandingImages()}>
      {(images) => <BusinessForm images={images} />}
    </Loaded>
  );
}
