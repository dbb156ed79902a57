import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import { MAX_RECIPE_PARTS } from "@panetally/contracts/products/records";
import { recipeMaterials } from "@panetally/persistence/queries/products";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useSought, useValue } from "@/components/form/use-field";
import { Rows, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { StylePicker } from "@/features/drawings/style-field";
import { previewPricing } from "@/features/product-form/price-values";
import { PartCard } from "@/features/products/part-card";
import { PartRow } from "@/features/products/part-row";
import { BLANK_PART, listTemplateValues, previewPart } from "@/features/products/part-values";
import type { ProductValues } from "@/features/products/product-values";
import { SampleCard } from "@/features/products/sample-card";
import { useSampleSize } from "@/features/products/use-sample-size";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

/** The index of the part that is open. A refused save opens the part with the first error. */
function useOpenIndex(
  recipe: Field<unknown>,
): readonly [number | null, (index: number | null) => void] {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const sought = useSought(recipe);
  const [previousSought, setPreviousSought] = useState(sought);
  if (sought !== previousSought) {
    setPreviousSought(sought);
    if (sought !== null) setOpenIndex(Number(sought.path.split(".")[1]));
  }
  return [openIndex, setOpenIndex];
}

/** What a product is made of, and what that comes to for a sample size. */
export function RecipeSection({ form }: { readonly form: Field<ProductValues> }): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const values = useValue(form);
  const { measure } = values;
  const recipe = form.at("recipe");
  const sample = useSampleSize(measure);
  const [openIndex, setOpenIndex] = useOpenIndex(recipe);
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const { data: materials = [] } = useQuery(recipeMaterials, {
    ids: values.recipe.flatMap(({ materialId }) => materialId ?? []),
  });

  const parts = values.recipe.map((partValues, index) => {
    const material = materials.find(({ id }) => id === partValues.materialId);
    const title = t("products.recipe.part", {
      position: format.count(index + 1),
      total: format.count(values.recipe.length),
    });
    const name = partValues.name.trim() || (material?.name ?? title);
    return { title, name, material, part: previewPart(partValues, measure, numbers) };
  });

  const findUnfinishedAfter = (index: number): number | null => {
    const nextIndex = parts.findIndex(({ part }, partIndex) => partIndex > index && part === null);
    return nextIndex === -1 ? null : nextIndex;
  };
  const applyTemplate = (style: OpeningStyle): void => {
    form.set({ ...form.get(), style, recipe: listTemplateValues(style, localizer) });
    setOpenIndex(0);
  };
  const addPart = (): void => {
    recipe.set([...values.recipe, BLANK_PART]);
    setOpenIndex(values.recipe.length);
  };
  const removePart = (index: number): void => {
    const nextIndex = findUnfinishedAfter(index);
    setOpenIndex(nextIndex === null ? null : nextIndex - 1);
    recipe.set(values.recipe.filter((_, partIndex) => partIndex !== index));
  };
  const askToRemove = (index: number, name: string): void => {
    const { materialId, lengths } = recipe.at(index).get();
    if (materialId === null && lengths.every(({ allowance }) => allowance === ""))
      return removePart(index);
    confirm(
      {
        title: t("billing.editor.removeTitle", { description: name }),
        action: t("billing.editor.remove"),
        variant: "danger",
      },
      () => removePart(index),
    );
  };

  return (
    <>
      <Section title={t("products.recipe.title")}>
        <Rows>
          {parts.map(({ title, name, material, part }, index) => {
            const shared = { material, measure, sampleSize: sample.size };
            return index === openIndex ? (
              <PartCard
                field={recipe.at(index)}
                hasNext={findUnfinishedAfter(index) !== null}
                // After a removal another part has this index, and its card has to start afresh.
                key={`${index}/${parts.length}`}
                onDone={() => setOpenIndex(findUnfinishedAfter(index))}
                onRemove={() => askToRemove(index, name)}
                title={title}
                {...shared}
              />
            ) : (
              <PartRow
                key={index}
                name={name}
                onPress={() => setOpenIndex(index)}
                part={part}
                {...shared}
              />
            );
          })}
          {parts.length === 0 ? (
            <Row
              details={[t("products.recipe.templateHint")]}
              icon="opening"
              onPress={() => setIsPickingTemplate(true)}
              testID="action-useTemplate"
              title={t("products.recipe.useTemplate")}
              variant="action"
            />
          ) : null}
          {parts.length < MAX_RECIPE_PARTS ? (
            <Row
              icon="add"
              onPress={addPart}
              testID="action-addPart"
              title={t("products.recipe.addPart")}
              variant="action"
            />
          ) : null}
        </Rows>
        {parts.length < MAX_RECIPE_PARTS ? null : (
          <Text tone="neutral" variant="caption">
            {t("errors.field.tooMany", { limit: format.count(MAX_RECIPE_PARTS) })}
          </Text>
        )}
      </Section>
      {parts.length > 0 ? (
        <SampleCard
          materials={materials}
          parts={parts}
          pricing={previewPricing(values, numbers)}
          sample={sample}
        />
      ) : null}
      {isPickingTemplate ? (
        <StylePicker
          onClose={() => setIsPickingTemplate(false)}
          onPick={applyTemplate}
          value={values.style}
        />
      ) : null}
    </>
  );
}
