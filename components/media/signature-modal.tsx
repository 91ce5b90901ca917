import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContentColumn } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { FullScreenModal } from "@/components/ui/full-screen-modal";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { lightColorScheme } from "@/constants/color-schemes";
import { radius, spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import type { CapturedFile } from "@/lib/device/file-store";
import type { SignaturePadHandle } from "@/lib/device/signature-pad";

interface SignatureModalProps {
  title: string;
  /** Not called for a blank pad. */
  onSign: (file: CapturedFile) => void;
  onClose: () => void;
}

/** The pad is dark on white in every theme, because the PNG goes into reports. */
export function SignatureModal({ title, onSign, onClose }: SignatureModalProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { SignaturePad } = useDeviceServices();
  const pad = useRef<SignaturePadHandle>(null);
  const [padStatus, setPadStatus] = useState<"blank" | "signed" | "reading" | "failed">("blank");

  function clearSignature(): void {
    pad.current?.clearSignature();
    setPadStatus("blank");
  }

  function confirmSignature(): void {
    setPadStatus("reading");
    pad.current?.readSignature().then(
      (file) => {
        if (file) onSign(file);
        onClose();
      },
      (error: unknown) => {
        console.warn("reading the signature pad failed", error);
        setPadStatus("failed");
      },
    );
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <ContentColumn style={styles.content}>
        <View style={styles.padArea}>
          <View style={[styles.pad, { borderColor: colors.outline }]}>
            <SignaturePad
              ref={pad}
              strokeColor={lightColorScheme.text}
              backgroundColor={lightColorScheme.background}
              onStrokeStart={() => setPadStatus("signed")}
            />
            <View style={styles.baseline}>
              <Text
                variant="secondary"
                color={lightColorScheme.secondaryText}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t("media.signature.instruction")}
              </Text>
            </View>
          </View>
        </View>
        {padStatus === "failed" && <FieldError message={t("media.signature.failed")} />}
        <Row isWrapping>
          <Button
            label={t("media.signature.clear")}
            icon="refresh-outline"
            variant="outline"
            isDisabled={padStatus === "blank"}
            onPress={clearSignature}
            style={styles.clearButton}
          />
          <Button
            label={t("common.done")}
            icon="checkmark"
            isBusy={padStatus === "reading"}
            onPress={confirmSignature}
            style={styles.doneButton}
          />
        </Row>
      </ContentColumn>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  padArea: { flex: 1, justifyContent: "center" },
  pad: {
    flex: 1,
    maxHeight: 260,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.panel,
    backgroundColor: lightColorScheme.background,
  },
  baseline: {
    position: "absolute",
    left: spacing.xxl,
    right: spacing.xxl,
    bottom: spacing.xxl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: lightColorScheme.outline,
    pointerEvents: "none",
  },
  clearButton: { flexGrow: 1 },
  doneButton: { flexGrow: 6 },
});
