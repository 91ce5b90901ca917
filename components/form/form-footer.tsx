import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomBar } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useFormPages } from "@/hooks/use-form-pages";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { saveDraft } from "@/store/form-thunks";

interface FormFooterProps {
  onGoToPage: (pageIndex: number) => void;
  onSubmit: () => void;
}

export function FormFooter({ onGoToPage, onSubmit }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pages, pageIndex } = useFormPages();
  const isFinishing = useAppSelector((state) => state.form.phase !== "editing");
  const hasSaveFailed = useAppSelector((state) => state.form.saveStatus === "failed");

  return (
    <BottomBar>
      {hasSaveFailed && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t("form.saveFailed.title")}
          message={t("form.saveFailed.message")}
          action={{ label: t("common.tryAgain"), onPress: () => void dispatch(saveDraft()) }}
        />
      )}
      <Row isWrapping>
        <Button
          label={t("form.back")}
          icon="arrow-back"
          variant="outline"
          isDisabled={pageIndex === 0}
          onPress={() => onGoToPage(pageIndex - 1)}
          style={styles.backButton}
        />
        {pageIndex < pages.length - 1 ? (
          <Button
            label={t("form.next")}
            trailingIcon="arrow-forward"
            onPress={() => onGoToPage(pageIndex + 1)}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={t("form.submit")}
            icon="checkmark-circle-outline"
            isBusy={isFinishing}
            onPress={onSubmit}
            style={styles.mainButton}
          />
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  backButton: { flexGrow: 1, minWidth: "30%" },
  mainButton: { flexGrow: 6, minWidth: "45%" },
});
