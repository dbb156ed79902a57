import type { Language } from "@panetally/contracts/languages";
import { searchWords, toSearchText, toSortText } from "@panetally/contracts/search";
import { COUNTRIES } from "@panetally/i18n/countries";
import { getCountryName, listRegions } from "@panetally/i18n/country-names";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { Option } from "@/components/ui/choice-sheet";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useStoreValue } from "@/hooks/use-store";
import { createStore } from "@/lib/store";
import { GUTTER } from "@/theme/tokens";

const MAX_MATCHES = 30;

/** With no search, the current region and the countries that have defaults of their own. */
function findRegions(
  search: string,
  current: string | null,
  language: Language,
): ReadonlyArray<string> {
  const words = searchWords(search);
  const isMatch = (region: string): boolean => {
    const text = toSearchText(
      getCountryName(region, language),
      getCountryName(region, "en"),
      region,
    );
    return words.every((word) => text.includes(word));
  };
  const regions =
    words.length === 0
      ? [...new Set([...Object.keys(COUNTRIES), ...(current === null ? [] : [current])])]
      : listRegions().filter(isMatch);
  return regions
    .map((region) => ({ region, sortText: toSortText(getCountryName(region, language)) }))
    .sort((left, right) => (left.sortText < right.sortText ? -1 : 1))
    .slice(0, MAX_MATCHES)
    .map(({ region }) => region);
}

type RegionListProps = {
  readonly current: string | null;
  readonly onPick: (region: string) => void;
};

function RegionList({ current, onPick }: RegionListProps): ReactNode {
  const { t, language } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const [searchStore] = useState(() => createStore(""));
  const regions = findRegions(useStoreValue(searchStore), current, language);
  return (
    <>
      <View style={styles.inset}>
        <SearchField label={t("settings.country.search")} store={searchStore} />
      </View>
      <ScrollView
        contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
        keyboardShouldPersistTaps="handled"
      >
        {regions.length === 0 ? (
          <Text style={styles.inset} tone="neutral">
            {t("common.noMatches")}
          </Text>
        ) : (
          <View aria-label={t("settings.country.title")} role="radiogroup">
            {regions.map((region) => (
              <Option
                chosen={region === current}
                key={region}
                onPress={() => onPick(region)}
                title={getCountryName(region, language)}
                value={region}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </>
  );
}

type RegionFieldProps = {
  readonly field: Field<string | null>;
  readonly onPick: (region: string) => void;
};

export function RegionField({ field, onPick }: RegionFieldProps): ReactNode {
  const { t, language } = useLocalizer();
  const region = useValue(field);
  const label = t("settings.country.title");
  return (
    <PickerField field={field} label={label} shown={region && getCountryName(region, language)}>
      {(close) => (
        <Sheet onClose={close} title={label} variant="list">
          <RegionList
            current={region}
            onPick={(picked) => {
              close();
              if (picked !== region) onPick(picked);
            }}
          />
        </Sheet>
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({ inset: { paddingBottom: 4, paddingHorizontal: GUTTER } });
