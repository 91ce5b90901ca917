import { listRowQuestionPaths, type RowPosition } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInLeft, FadeInRight } from "react-native-reanimated";
import { RowHeading } from "@/components/repeat/row-heading";
import { ScreenScrollView } from "@/components/shared/screen";
import { StateMessage } from "@/components/shared/state-message";
import { motion } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import type { FormNavigation } from "@/hooks/use-form-navigation";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { deleteRow } from "@/store/answer-thunks";
import { selectWorkingResponse } from "@/store/form-slice";
import { QuestionList, type ScrollRequest } from "./question-list";

interface RowPageProps extends ScrollRequest {
  row: RowPosition;
  onClose: () => void;
}

function RowPage({ row, onClose, ...scrollRequest }: RowPageProps): ReactNode {
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const paths = useAppSelector((state) =>
    listRowQuestionPaths(survey, selectWorkingResponse(state).formState, row.rowId),
  );

  function closeAndDeleteRow(): void {
    onClose();
    dispatch(deleteRow(survey, row.rowId));
  }

  return (
    <QuestionList
      {...scrollRequest}
      paths={paths}
      header={<RowHeading row={row} onDelete={closeAndDeleteRow} />}
    />
  );
}

/** The current page, or the repeat row that is open in its place. */
export function FormPage({ navigation }: { navigation: FormNavigation }): ReactNode {
  const { t } = useTranslation();
  const { page, openRow, isMovingForward, scrollTargetName } = navigation;
  const scrollRequest = { scrollTargetName, onScrolled: navigation.clearScrollTarget };
  const transition = isMovingForward ? FadeInRight : FadeInLeft;
  if (!page) {
    return (
      <ScreenScrollView>
        <StateMessage
          icon="document-outline"
          title={t("form.empty.title")}
          message={t("form.empty.message")}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Animated.View
      key={openRow?.rowId ?? page.name}
      entering={transition.duration(motion.slideDurationMs)}
      style={styles.page}
    >
      {openRow ? (
        <RowPage {...scrollRequest} row={openRow} onClose={navigation.closeRow} />
      ) : (
        <QuestionList
          {...scrollRequest}
          paths={page.questionPaths}
          onAdvance={page.groupPath ? undefined : navigation.goToNextPage}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
