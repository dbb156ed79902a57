import { sumOpeningAreas } from "@panetally/contracts/openings/area";
import { MAX_OPENINGS, type Opening } from "@panetally/contracts/openings/records";
import { getMeasuredUnit } from "@panetally/contracts/stock/sizes";
import { describeFailure } from "@panetally/i18n/failure-text";
import { surveyDetail, type SurveyDetail } from "@panetally/persistence/queries/openings";
import { loadSurveySheet } from "@panetally/services/documents/survey-sheet";
import { router } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePicked, useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { Found } from "@/components/ui/not-found";
import { Header } from "@/components/ui/screen";
import { getQuoteOpeningsRoute } from "@/features/billing/quotes/survey-route";
import { useSharePdf } from "@/features/billing/use-share-pdf";
import { MeasureBar } from "@/features/sizes/size-table";
import { EntryCells, type EntryCellsHandle } from "@/features/survey/entry-cells";
import { ProductButton, StyleButton } from "@/features/survey/entry-choices";
import { applyWrites } from "@/features/survey/opening-queue";
import { OpeningSheet } from "@/features/survey/opening-sheet";
import { OpeningTable } from "@/features/survey/opening-table";
import { createBlankValues, isBlankOpening } from "@/features/survey/opening-values";
import { useOpeningEntry } from "@/features/survey/use-opening-entry";
import { useSurveyActions } from "@/features/survey/use-survey-actions";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useStoreValue } from "@/hooks/use-store";
import { useKeyboardHeight } from "@/lib/keyboard";
import { usePalette } from "@/theme/palette";
import { GUTTER } from "@/theme/tokens";

function SurveyPage({
  jobId,
  lastMeasure,
  isQuoted,
  products,
  openings: storedOpenings,
}: SurveyDetail): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const pdf = useSharePdf();
  const cells = useRef<EntryCellsHandle>(null);
  const [shownOpening, setShownOpening] = useState<Opening | null>(null);

  const lastOpening = storedOpenings.at(-1);
  const entry = useOpeningEntry(() =>
    createBlankValues(jobId, lastOpening?.measure ?? lastMeasure, lastOpening),
  );
  const { form, queue } = entry;
  const { failedWrites, failure } = useStoreValue(queue.state);
  const openings = applyWrites(storedOpenings, failedWrites);
  const actions = useSurveyActions(jobId, { openings, products }, entry);
  const measure = useValue(form.at("measure"));
  const activeId = useValue(form.at("id"));
  const isRowBlank = usePicked(form, isBlankOpening);
  const isFull = openings.length >= MAX_OPENINGS && !openings.some(({ id }) => id === activeId);

  // Someone who gives no labels goes straight to the next width.
  const goToNewRow = (): void =>
    actions.startNewRow((finished) =>
      cells.current?.focus(finished?.label === null ? "width" : "label"),
    );
  const shareSheet = (): void =>
    actions.storeRows(() => pdf.preview({ loadPage: () => loadSurveySheet(jobId, localizer) }));
  const quoteOpenings = (): void =>
    actions.storeRows(() => router.navigate(getQuoteOpeningsRoute(jobId)));

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(keyboardHeight, bottom) }]}>
      <Header
        actions={
          openings.length > 0 ? (
            <IconButton
              icon="share"
              label={t("survey.share")}
              onPress={shareSheet}
              testID="action-shareSurvey"
            />
          ) : null
        }
        title={t("survey.title")}
      />
      <View style={[styles.bar, { borderColor: hairline }]}>
        <MeasureBar
          caption={t("survey.count", { count: openings.length })}
          measure={measure}
          onChange={actions.changeMeasure}
          total={format.quantityOf(sumOpeningAreas(openings).quantity, getMeasuredUnit(measure, 2))}
        />
      </View>
      <OpeningTable
        activeId={form.at("id")}
        onPress={actions.editOpening}
        openings={openings}
        products={products}
      />
      <ScrollView
        contentContainerStyle={styles.entryContent}
        keyboardShouldPersistTaps="handled"
        style={[styles.entry, { borderColor: hairline }]}
      >
        {failure === null ? null : (
          <Banner
            detail={t("survey.retry")}
            message={describeFailure(failure, localizer)}
            onPress={() => void queue.flush()}
            testID="error"
            tone="danger"
          />
        )}
        {isFull ? (
          <Banner
            message={t("survey.errors.openingLimit", { limit: format.count(MAX_OPENINGS) })}
            testID="error"
            tone="warning"
          />
        ) : (
          <>
            <EntryCells
              autoFocus={lastOpening === undefined}
              form={form}
              onCellBlur={entry.finishCell}
              onNextRow={goToNewRow}
              ref={cells}
            />
            <View style={styles.tools}>
              <StyleButton form={form} />
              <ProductButton form={form} onPicked={actions.offerProduct} products={products} />
              <IconButton
                disabled={isRowBlank}
                icon="more"
                label={t("survey.details")}
                onPress={() => entry.finishRow(setShownOpening)}
                testID="action-more"
              />
              <IconButton
                icon="add"
                label={t("survey.next")}
                onPress={goToNewRow}
                repeatable
                testID="action-addOpening"
              />
            </View>
          </>
        )}
        {keyboardHeight === 0 && (openings.length > 0 || !isRowBlank) ? (
          <Button
            label={t(isQuoted ? "survey.updateQuote" : "survey.quote")}
            onPress={quoteOpenings}
            testID="action-quoteOpenings"
            variant="filled"
          />
        ) : null}
      </ScrollView>
      {shownOpening === null ? null : (
        <OpeningSheet
          isLeftOut={form.at("isLeftOut")}
          note={form.at("note")}
          onClose={() => setShownOpening(null)}
          onDelete={() => {
            setShownOpening(null);
            actions.removeOpening(shownOpening);
          }}
          opening={shownOpening}
        />
      )}
      {pdf.overlays}
    </View>
  );
}

export function SurveyScreen(): ReactNode {
  const queryResult = useQuery(surveyDetail, { jobId: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => <SurveyPage key={detail.jobId} {...detail} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, paddingBottom: 8, paddingHorizontal: GUTTER },
  entry: { borderTopWidth: 1, flexGrow: 0, flexShrink: 1 },
  entryContent: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  screen: { flex: 1 },
  tools: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 4,
    justifyContent: "flex-end",
  },
});
