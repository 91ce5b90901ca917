import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { PermissionNotice } from "@/components/media/permission-notice";
import { ScannerModal } from "@/components/media/scanner-modal";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { usePermission } from "@/hooks/use-permission";
import type { PublicLinkEntry } from "@/hooks/use-public-link-entry";

export function PublicLinkForm({ entry }: { entry: PublicLinkEntry }): ReactNode {
  const { input, errorMessage, isBusy, changeInput, openLink } = entry;
  const { t } = useTranslation();
  const colors = useColors();
  const camera = usePermission("camera");
  const [scanStatus, setScanStatus] = useState<"idle" | "requested" | "scanning">("idle");

  function openScanner(): void {
    Keyboard.dismiss();
    setScanStatus("requested");
    camera.runWithPermission(() => setScanStatus("scanning"));
  }

  function handleScan(link: string): void {
    setScanStatus("idle");
    openLink(link);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t("public.inputLabel")}
        icon="link-outline"
        placeholder={t("public.inputPlaceholder")}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={() => openLink(input)}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          input !== "" && (
            <IconButton
              icon="close-circle"
              label={t("public.clearInput")}
              color={colors.secondaryText}
              onPress={() => changeInput("")}
            />
          )
        }
      />
      <Button
        label={t("public.open")}
        trailingIcon="arrow-forward"
        isBusy={isBusy}
        onPress={() => openLink(input)}
      />
      <Button label={t("public.scan")} icon="qr-code-outline" variant="outline" onPress={openScanner} />
      {camera.isDenied && scanStatus === "requested" && <PermissionNotice questionType="barcode" />}
      {scanStatus === "scanning" && (
        <ScannerModal
          title={t("public.scan")}
          onScan={handleScan}
          onTypeCode={() => setScanStatus("idle")}
          onClose={() => setScanStatus("idle")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
