import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";
import { useAppSelector } from "@/hooks/use-store";
import type { SaveStatus } from "@/store/form-slice";

const ICONS_BY_STATUS: Record<SaveStatus, IconName> = {
  unchanged: "shield-checkmark-outline",
  pending: "ellipsis-horizontal",
  saved: "checkmark-done",
  failed: "alert-circle",
};

export function SaveStatusMark(): ReactNode {
  const { t } = useTranslation();
  const saveStatus = useAppSelector((state) => state.form.saveStatus);
  const color = useColors().tones[saveStatus === "failed" ? "error" : "neutral"].foreground;
  return (
    <Row gap="xs">
      <Icon name={ICONS_BY_STATUS[saveStatus]} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {t(`form.saveStatus.${saveStatus}`)}
      </Text>
    </Row>
  );
}
