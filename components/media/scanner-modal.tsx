import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ContentColumn } from "@/components/shared/screen";
import { StateMessage } from "@/components/shared/state-message";
import { Button } from "@/components/ui/button";
import { FullScreenModal } from "@/components/ui/full-screen-modal";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { darkColorScheme } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { ThemeContext } from "@/contexts/theme-context";

interface ScannerModalProps {
  title: string;
  /** Called once. */
  onScan: (value: string) => void;
  onTypeCode: () => void;
  onClose: () => void;
}

function ViewfinderOverlay(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.scrim} />
      <View style={styles.frameRow}>
        <View style={styles.scrim} />
        <View style={styles.frame} />
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim}>
        <Text variant="bodyStrong" isCentered style={styles.instruction}>
          {t("media.barcode.instruction")}
        </Text>
      </View>
    </View>
  );
}

export function ScannerModal({ title, onScan, onTypeCode, onClose }: ScannerModalProps): ReactNode {
  const { t } = useTranslation();
  const { BarcodeScanner, haptics } = useDeviceServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasScanned = useRef(false);

  function handleScan(value: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    haptics.playFeedback("success");
    onScan(value);
  }

  function handleCameraError(error: Error): void {
    console.warn("starting the barcode camera failed", error);
    setHasCameraFailed(true);
  }

  return (
    <ThemeContext value={darkColorScheme}>
      <FullScreenModal title={title} onClose={onClose}>
        <View style={styles.viewfinder}>
          {hasCameraFailed ? (
            <ScrollView contentContainerStyle={styles.failure}>
              <StateMessage
                icon="videocam-off-outline"
                tone="warning"
                title={t("media.barcode.cameraFailed.title")}
                message={t("media.barcode.cameraFailed.message")}
                action={{
                  label: t("common.tryAgain"),
                  icon: "refresh-outline",
                  onPress: () => setHasCameraFailed(false),
                }}
              />
            </ScrollView>
          ) : (
            <>
              <BarcodeScanner isTorchOn={isTorchOn} onScan={handleScan} onError={handleCameraError} />
              <ViewfinderOverlay />
            </>
          )}
        </View>
        <ContentColumn style={styles.actions}>
          <Row isWrapping>
            {!hasCameraFailed && (
              <Button
                label={t(isTorchOn ? "media.barcode.torchOff" : "media.barcode.torchOn")}
                icon={isTorchOn ? "flashlight" : "flashlight-outline"}
                variant={isTorchOn ? "primary" : "outline"}
                onPress={() => setIsTorchOn(!isTorchOn)}
                style={styles.action}
              />
            )}
            <Button
              label={t("media.barcode.type")}
              icon="keypad"
              variant="tonal"
              onPress={onTypeCode}
              style={styles.action}
            />
          </Row>
        </ContentColumn>
      </FullScreenModal>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: "hidden" },
  failure: { flexGrow: 1 },
  overlay: { pointerEvents: "none" },
  scrim: { flex: 1, backgroundColor: darkColorScheme.scrim },
  frameRow: { height: "40%", maxHeight: 260, flexDirection: "row" },
  frame: {
    width: "80%",
    maxWidth: 420,
    borderWidth: 3,
    borderRadius: 3,
    borderColor: darkColorScheme.primary,
  },
  instruction: { padding: spacing.lg },
  actions: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  action: { flexGrow: 1 },
});
