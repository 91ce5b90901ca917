import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { ScreenProps } from "@/app/routes";
import { BottomBar, Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { Button } from "@/components/ui/button";
import { ChoiceCard } from "@/components/ui/choice-card";
import { FieldError } from "@/components/ui/field-error";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/design-tokens";
import { usePreferences } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";
import { usePortalCheck } from "@/hooks/use-portal-check";
import { usePreferenceUpdater } from "@/hooks/use-preference-updater";
import type { Portal } from "@/lib/services/preferences";

const PORTAL_OPTIONS = [
  { kind: "cloud", icon: "cloud-outline" },
  { kind: "selfHosted", icon: "server-outline" },
] as const;

export function PortalChoiceScreen({ navigation, route }: ScreenProps<"PortalChoice">): ReactNode {
  const { t } = useTranslation();
  const hasCloudPortal = useDeviceServices().cloudPortalUrl !== undefined;
  const { chosenPortal } = usePreferences();
  const updatePreferences = usePreferenceUpdater();
  const chosenAddress = chosenPortal?.kind === "selfHosted" ? chosenPortal.baseUrl : "";
  const [selectedKind, setSelectedKind] = useState<Portal["kind"]>(
    hasCloudPortal && chosenAddress === "" ? "cloud" : "selfHosted",
  );
  const [address, setAddress] = useState(chosenAddress);
  const isSigningIn = route.params.nextScreen === "SignIn";
  const { check, runCheck } = usePortalCheck(selectedKind, address);
  const errorMessage = check.status === "failed" ? t(`portal.errors.${check.error}`) : undefined;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  // The result is last on the page, which a small screen or large text puts out of view.
  useEffect(() => {
    if (check.status === "failed" || check.status === "verified")
      scrollView.current?.scrollToEnd({ animated: false });
  }, [check.status]);

  async function confirmPortal(): Promise<void> {
    const result = check.status === "verified" ? check : await runCheck();
    if (result.status !== "verified" || !navigation.isFocused()) return;
    updatePreferences({ chosenPortal: result.portal });
    if (isSigningIn) navigation.navigate("SignIn", { portal: result.portal });
    else navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isSigningIn ? "welcome.signIn" : "public.choosePortal")}
        onBack={() => navigation.goBack()}
      />
      <ScreenScrollView ref={scrollView} hasBottomBar contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            {t("portal.question")}
          </Text>
          <Text isMuted>{t("portal.advice")}</Text>
        </View>
        {hasCloudPortal && (
          <View role="radiogroup" style={styles.options}>
            {PORTAL_OPTIONS.map(({ kind, icon }) => (
              <ChoiceCard
                key={kind}
                role="radio"
                icon={icon}
                label={t(`portal.${kind}.title`)}
                description={t(`portal.${kind}.description`)}
                isSelected={kind === selectedKind}
                isDisabled={check.status === "checking"}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </View>
        )}
        {selectedKind === "selfHosted" && (
          <TextField
            label={t("portal.address")}
            icon="link-outline"
            placeholder={t("portal.addressPlaceholder")}
            hint={t(check.status === "checking" ? "portal.checking" : "portal.addressHint")}
            errorMessage={errorMessage}
            value={address}
            onChangeText={setAddress}
            onSubmitEditing={() => void runCheck()}
            readOnly={check.status === "checking"}
            autoFocus={address === ""}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
        {selectedKind === "cloud" && check.status === "failed" && (
          <FieldError message={t("portal.errors.cloudUnreachable")} />
        )}
        {check.status === "verified" && (
          <Notice
            tone="success"
            icon="checkmark-circle"
            title={t("portal.verified")}
            message={check.portal.name}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t("portal.continue")}
          trailingIcon="arrow-forward"
          isBusy={check.status === "checking"}
          onPress={() => void confirmPortal()}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: spacing.xl },
  introduction: { gap: spacing.sm },
  options: { gap: spacing.md },
});
