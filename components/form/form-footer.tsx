import type { RowPosition } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { BottomBar } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { useCompiledSurvey } from "@/contexts/survey-context";
import type { FormNavigation } from "@/hooks/use-form-navigation";
import { useRepeat } from "@/hooks/use-repeat";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { addRow } from "@/store/answer-thunks";
import { positionChanged } from "@/store/form-slice";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface FormFooterProps {
  navigation: FormNavigation;
  onNext: () => void;
  onSubmit: () => void;
}

interface RowActionsProps {
  row: RowPosition;
  hasJustOpened: boolean;
  onClose: () => void;
}

function RowActions({ row: { repeatPath, index }, hasJustOpened, onClose }: RowActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const { rowIds, canAddRow } = useRepeat(repeatPath);
  const nextRowId = rowIds[index + 1];

  return (
    <>
      {nextRowId !== undefined && (
        <Button
          label={t("repeat.nextRow")}
          icon="arrow-down"
          variant="outline"
          onPress={() => dispatch(positionChanged({ rowId: nextRowId }))}
          style={styles.rowButton}
        />
      )}
      {nextRowId === undefined && canAddRow && (
        <Button
          label={t("repeat.addAnother")}
          icon="add"
          variant="outline"
          isInert={hasJustOpened}
          onPress={() => dispatch(addRow(survey, repeatPath))}
          style={styles.rowButton}
        />
      )}
      <Button label={t("common.done")} icon="checkmark" onPress={onClose} style={styles.rowButton} />
    </>
  );
}

function PageActions({
  navigation,
  hasJustOpened,
  onNext,
  onSubmit,
}: FormFooterProps & { hasJustOpened: boolean }): ReactNode {
  const { t } = useTranslation();
  const isFinishing = useAppSelector((state) => state.form.phase !== "editing");
  // On a page of several questions Next stays enabled, and brings the note into view.
  const isBlockerPage =
    navigation.blockerPath !== undefined && navigation.blockerPath.name === navigation.page?.name;

  return (
    <>
      <Button
        label={t("form.back")}
        icon="arrow-back"
        variant={isBlockerPage ? "primary" : "outline"}
        isDisabled={!navigation.hasPreviousPage}
        onPress={navigation.goToPreviousPage}
        style={styles.backButton}
      />
      {navigation.hasNextPage ? (
        <Button
          label={t("form.next")}
          trailingIcon="arrow-forward"
          variant={isBlockerPage ? "outline" : "primary"}
          isDisabled={isBlockerPage}
          onPress={onNext}
          style={styles.mainButton}
        />
      ) : (
        <Button
          label={t("form.submit")}
          icon="checkmark-circle-outline"
          variant={isBlockerPage ? "outline" : "primary"}
          isDisabled={isBlockerPage}
          isBusy={isFinishing}
          isInert={hasJustOpened}
          onPress={onSubmit}
          style={styles.mainButton}
        />
      )}
    </>
  );
}

export function FormFooter({ navigation, onNext, onSubmit }: FormFooterProps): ReactNode {
  const { page, openRow } = navigation;
  // Submit appears where Next or Done was, so the second tap of a double tap must not reach it.
  const position = openRow?.rowId ?? page?.name;
  const [settledPosition] = useDebounce(position, DOUBLE_TAP_INTERVAL_MS);
  const hasJustOpened = settledPosition !== position;

  return (
    <BottomBar>
      <Row isWrapping>
        {openRow ? (
          <RowActions row={openRow} hasJustOpened={hasJustOpened} onClose={navigation.closeRow} />
        ) : (
          <PageActions
            navigation={navigation}
            hasJustOpened={hasJustOpened}
            onNext={onNext}
            onSubmit={onSubmit}
          />
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  backButton: { flexGrow: 1, minWidth: "30%" },
  mainButton: { flexGrow: 6, minWidth: "45%" },
  rowButton: { flexGrow: 1, minWidth: "35%" },
});
