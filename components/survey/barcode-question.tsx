import { getScalarText } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { PermissionNotice } from "@/components/media/permission-notice";
import { ScannerModal } from "@/components/media/scanner-modal";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import type { NoticeAction } from "@/components/ui/notice";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useModalFocus } from "@/hooks/use-modal-focus";
import { usePermission } from "@/hooks/use-permission";
import { AnswerField } from "./answer-field";
import type { QuestionInputProps } from "./question-input-props";

function CodePreview({ code, onEdit }: { code: string; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <Row style={[styles.preview, { backgroundColor: colors.background }]}>
      {!isTextLarge && <IconTile icon="barcode-outline" />}
      <RowContent>
        <Text variant="label" numberOfLines={6} style={styles.code}>
          {code}
        </Text>
      </RowContent>
      {onEdit && (
        <IconButton
          icon="create-outline"
          label={t("media.barcode.edit")}
          color={colors.secondaryText}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

export function BarcodeQuestion({
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const camera = usePermission("camera");
  const [entryMode, setEntryMode] = useState<"idle" | "scanning" | "typing">("idle");
  const code = getScalarText(value);
  const typeAction: NoticeAction = {
    label: t("media.barcode.type"),
    icon: "keypad",
    onPress: () => setEntryMode("typing"),
  };
  const isTyping = entryMode === "typing";
  const input = useModalFocus(isTyping);

  function openScanner(): void {
    Keyboard.dismiss();
    camera.runWithPermission(() => setEntryMode("scanning"));
  }

  function handleScan(scannedCode: string): void {
    onChange(scannedCode);
    setEntryMode("idle");
  }

  return (
    <View style={styles.question}>
      {isTyping && (
        <AnswerField
          ref={input}
          label={label}
          placeholder={t("media.barcode.placeholder")}
          icon="barcode-outline"
          trailing={
            <IconButton
              icon="scan-outline"
              label={t("media.barcode.capture")}
              color={colors.primary}
              onPress={openScanner}
            />
          }
          autoCapitalize="none"
          autoCorrect={false}
          value={code}
          onChangeText={onChange}
          hasError={hasError}
        />
      )}
      {!isTyping && code !== "" && (
        <CapturedCard
          kind="barcode"
          questionLabel={label}
          isReadOnly={isReadOnly}
          onReplace={openScanner}
          onDelete={() => onChange(undefined)}
        >
          <CodePreview code={code} onEdit={isReadOnly ? undefined : typeAction.onPress} />
        </CapturedCard>
      )}
      {!isTyping && code === "" && (
        <>
          <CaptureTarget
            kind="barcode"
            questionLabel={label}
            hasError={hasError}
            isReadOnly={isReadOnly}
            onPress={openScanner}
          />
          {!camera.isDenied && !isReadOnly && <Button {...typeAction} variant="tonal" isCompact />}
        </>
      )}
      {camera.isDenied && !isReadOnly && (
        <PermissionNotice questionType="barcode" alternative={isTyping ? undefined : typeAction} />
      )}
      {entryMode === "scanning" && (
        <ScannerModal
          title={label}
          onScan={handleScan}
          onTypeCode={typeAction.onPress}
          onClose={() => setEntryMode("idle")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  preview: { padding: spacing.lg, paddingEnd: spacing.xs },
  code: { fontVariant: ["tabular-nums"] },
});
