import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";
import { BottomBar } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { useFormPages } from "@/hooks/use-form-pages";
import { useAppSelector } from "@/hooks/use-store";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface FormFooterProps {
  onGoToPage: (pageIndex: number) => void;
  onSubmit: () => void;
}

export function FormFooter({ onGoToPage, onSubmit }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { pages, pageIndex } = useFormPages();
  const isFinishing = useAppSelector((state) => state.form.phase !== "editing");
  // Submit appears where Next was, so the second tap of a double tap on Next must not reach it.
  const [settledPageIndex] = useDebounce(pageIndex, DOUBLE_TAP_INTERVAL_MS);

  return (
    <BottomBar>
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
            isInert={settledPageIndex !== pageIndex}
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
