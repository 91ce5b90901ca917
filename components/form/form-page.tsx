import { getQuestion, type FormPage as FormPageData, type QuestionPath } from "@cairnfield/form-engine";
import { Fragment, useRef, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScreenScrollView } from "@/components/shared/screen";
import { CalculationCard } from "@/components/survey/calculation-card";
import { InputQuestion } from "@/components/survey/input-question";
import { NoteCard } from "@/components/survey/note-card";
import { RichText } from "@/components/survey/rich-text";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAppSelector } from "@/hooks/use-store";
import { useSurveyText } from "@/hooks/use-survey-text";
import { SaveFailureNotice } from "./save-failure-notice";

interface FormPageProps {
  page: FormPageData;
  /** The question to bring into view. `onScrolled` is called once that is done. */
  scrollTargetName: string | undefined;
  onScrolled: () => void;
}

function GroupHeading({ path }: { path: QuestionPath }): ReactNode {
  const group = getQuestion(useCompiledSurvey(), path.name);
  const label = useSurveyText(path, group.labels);
  const hint = useSurveyText(path, group.hints);
  return (
    <>
      <RichText segments={label} role="heading" variant="heading" style={styles.groupLabel} />
      <RichText segments={hint} isMuted />
    </>
  );
}

function QuestionView({ path, isAloneOnPage }: { path: QuestionPath; isAloneOnPage: boolean }): ReactNode {
  const { type } = getQuestion(useCompiledSurvey(), path.name);
  if (type === "note") return <NoteCard path={path} />;
  if (type === "calculate") return <CalculationCard path={path} />;
  return <InputQuestion path={path} isAloneOnPage={isAloneOnPage} />;
}

export function FormPage({ page, scrollTargetName, onScrolled }: FormPageProps): ReactNode {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const hasSaveFailed = useAppSelector((state) => state.form.saveStatus === "failed");

  function scrollToAnchor(event: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y });
    onScrolled();
  }

  return (
    <ScreenScrollView ref={scrollView} hasBottomBar contentStyle={styles.page}>
      {hasSaveFailed && <SaveFailureNotice />}
      {page.groupPath && <GroupHeading path={page.groupPath} />}
      {page.questionPaths.map((path) => (
        <Fragment key={path.name}>
          {path.name === scrollTargetName && <View onLayout={scrollToAnchor} />}
          <View style={styles.question}>
            <QuestionView path={path} isAloneOnPage={!page.groupPath} />
          </View>
        </Fragment>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  groupLabel: { paddingTop: spacing.md },
  question: { paddingVertical: spacing.md },
});
