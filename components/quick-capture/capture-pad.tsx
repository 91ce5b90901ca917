import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { GpsPill } from "@/components/location/gps-pill";
import { LocationBlockerNotice } from "@/components/location/location-blocker-notice";
import { STATUS_APPEARANCE } from "@/components/responses/status-appearance";
import { BottomBar, ScreenScrollView } from "@/components/shared/screen";
import { Grid } from "@/components/ui/grid";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { spacing } from "@/constants/design-tokens";
import { useKeepAwake } from "@/hooks/use-keep-awake";
import { useLocation, useLocationTracker } from "@/hooks/use-location";
import { useQuickCapture } from "@/hooks/use-quick-capture";
import { useResponseCounts } from "@/hooks/use-response-counts";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { QuickCaptureSetup } from "@/lib/services/quick-capture-service";
import { useCountTodayByChoiceQuery } from "@/store/location-api";
import { CaptureButton } from "./capture-button";
import { CaptureReadiness, CaptureToast } from "./capture-status";

// On Android each button's contour lines are a bitmap of several megabytes.
const MAX_DECORATED_BUTTON_COUNT = 8;
// A third column would make so few buttons twice as tall as they are wide on a tablet.
const MAX_TWO_COLUMN_BUTTON_COUNT = 6;

interface CapturePadProps {
  surveyKey: SurveyKey;
  setup: QuickCaptureSetup;
  onOpenDraft: (responseId: string) => void;
}

export function CapturePad({
  surveyKey,
  setup: { questionName, choices },
  onOpenDraft,
}: CapturePadProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const tracker = useLocationTracker();
  const location = useLocation(isFocused);
  const { feedback, captureChoice, undoLastCapture } = useQuickCapture(surveyKey);
  const { outbox: outboxCount } = useResponseCounts(surveyKey.surveyId);
  const { data: todayCounts = [] } = useCountTodayByChoiceQuery({ ...surveyKey, questionName });
  const isReady = location.status === "ready";
  const blocker =
    location.status === "ready" || location.status === "searching" ? undefined : location.status;
  const hasBottomBar = feedback !== undefined || blocker === undefined;
  const columnCounts = choices.length > MAX_TWO_COLUMN_BUTTON_COUNT ? [3, 2] : [2];

  useKeepAwake(isFocused);
  useEffect(() => void tracker.requestPermission(), [tracker]);
  // Not `useAnnouncement`: a second tap of the same button has the same text and must be spoken too.
  useEffect(() => {
    if (!feedback) return;
    const { status, choice } = feedback;
    AccessibilityInfo.announceForAccessibility(t(`quickCapture.feedback.${status}`, { label: choice.label }));
  }, [t, feedback]);

  return (
    <>
      <ScreenScrollView
        hasBottomBar={hasBottomBar}
        contentStyle={[styles.content, hasBottomBar && styles.contentAboveBar]}
      >
        <Row gap="sm" justify="space-between" isWrapping>
          <GpsPill location={location} />
          <View aria-hidden={outboxCount === 0} style={outboxCount === 0 && styles.invisible}>
            <Pill {...STATUS_APPEARANCE.outbox} label={t("responses.count.outbox", { count: outboxCount })} />
          </View>
        </Row>
        {/* In the scrolling content, because with large text it is taller than a small screen. */}
        {blocker && <LocationBlockerNotice blocker={blocker} alternative={t("quickCapture.alternative")} />}
        <Grid columnCounts={columnCounts} minColumnWidthDp={136} gapDp={spacing.md} fillsHeight>
          {choices.map((choice, index) => (
            <CaptureButton
              key={index}
              label={choice.label}
              index={index}
              todayCount={
                todayCounts.find(({ choiceValue }) => choiceValue === choice.value)?.responseCount ?? 0
              }
              isLastCaptured={feedback?.status === "queued" && feedback.choice.value === choice.value}
              isDisabled={!isReady}
              hasContours={choices.length <= MAX_DECORATED_BUTTON_COUNT}
              onPress={() => captureChoice(choice)}
            />
          ))}
        </Grid>
      </ScreenScrollView>
      {hasBottomBar && (
        <BottomBar isTransparent contentStyle={styles.status}>
          {feedback ? (
            <CaptureToast feedback={feedback} onUndo={undoLastCapture} onOpenDraft={onOpenDraft} />
          ) : (
            <CaptureReadiness location={location} />
          )}
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  contentAboveBar: { paddingBottom: 0 },
  // Keeps its space, because with large text it takes a second row and would move the buttons after a tap.
  invisible: { opacity: 0 },
  // As tall as a toast or a two-line notice, so that the buttons do not move between taps.
  status: { minHeight: 92, justifyContent: "flex-end", paddingHorizontal: spacing.lg },
});
