import {
  listEnclosingGroups,
  type CompiledSurvey,
  type Question,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { Fragment, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScreenScrollView } from "@/components/shared/screen";
import { GroupHeadings } from "@/components/survey/group-headings";
import { QuestionView } from "@/components/survey/question-view";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useAppSelector } from "@/hooks/use-store";
import { SaveFailureNotice } from "./save-failure-notice";

// A long page mounts its questions in batches as it is scrolled, or around a question that it jumps to.
// One batch is taller than any screen.
const BATCH_SIZE = 20;

export interface ScrollRequest {
  /** The question to bring into view. `onScrolled` is called once that is done. */
  scrollTargetName: string | undefined;
  onScrolled: () => void;
}

interface QuestionListProps extends ScrollRequest {
  paths: readonly QuestionPath[];
  header?: ReactNode;
  /** Given only for a page that consists of one question. */
  onAdvance?: () => void;
}

/** The groups that start at the question, whose headings go before it. */
function listStartingGroups(
  survey: CompiledSurvey,
  path: QuestionPath,
  previousPath?: QuestionPath,
): Question[] {
  const previousGroups = previousPath ? listEnclosingGroups(survey, previousPath.name) : [];
  return listEnclosingGroups(survey, path.name).filter((group) => !previousGroups.includes(group));
}

/** The scrolling content of a page or a repeat row. */
export function QuestionList({
  paths,
  header,
  onAdvance,
  scrollTargetName,
  onScrolled,
}: QuestionListProps): ReactNode {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const direction = useTextDirection();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const hasSaveFailed = useAppSelector((state) => state.form.saveStatus === "failed");
  const [{ start, end }, setMountedRange] = useState({ start: 0, end: BATCH_SIZE });
  const scrollTargetIndex = paths.findIndex(({ name }) => name === scrollTargetName);
  if (scrollTargetIndex !== -1 && (scrollTargetIndex < start || scrollTargetIndex >= end)) {
    setMountedRange({
      start: Math.max(scrollTargetIndex - 2 * BATCH_SIZE, 0),
      end: scrollTargetIndex + BATCH_SIZE,
    });
  }
  const mountedPaths = paths.slice(start, end);

  function mountNextBatch({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && end < paths.length) setMountedRange({ start, end: end + BATCH_SIZE });
  }

  function scrollToAnchor(event: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y });
    onScrolled();
  }

  return (
    <ScreenScrollView
      ref={scrollView}
      hasBottomBar
      onScroll={mountNextBatch}
      contentStyle={[styles.list, { direction }]}
    >
      {hasSaveFailed && <SaveFailureNotice />}
      {scrollTargetIndex === 0 && <View onLayout={scrollToAnchor} />}
      {header}
      {start > 0 && (
        <Button
          label={t("form.showEarlier")}
          icon="arrow-up"
          variant="outline"
          isCompact
          onPress={() => setMountedRange({ start: Math.max(start - BATCH_SIZE, 0), end })}
        />
      )}
      {mountedPaths.map((path, index) => (
        <Fragment key={path.name}>
          {scrollTargetIndex > 0 && path.name === scrollTargetName && <View onLayout={scrollToAnchor} />}
          <GroupHeadings
            groups={listStartingGroups(survey, path, mountedPaths[index - 1])}
            rowId={path.rowId}
          />
          <View style={styles.question}>
            <QuestionView name={path.name} rowId={path.rowId} onAdvance={onAdvance} />
          </View>
        </Fragment>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  question: { paddingVertical: spacing.md },
});
