import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/shared/screen";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";

interface ResponseEditBarProps {
  isEditAllowed: boolean;
  hasUnsentEdit: boolean;
  /** Opens the unsent edit, or starts one. */
  onEdit: () => void;
}

export function ResponseEditBar({ isEditAllowed, hasUnsentEdit, onEdit }: ResponseEditBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BottomBar>
      {isEditAllowed || hasUnsentEdit ? (
        <Button
          label={t(hasUnsentEdit ? "detail.unsentEdit.action" : "responses.actions.edit")}
          icon="create-outline"
          onPress={onEdit}
        />
      ) : (
        <Row gap="sm" justify="center">
          <Icon name="lock-closed-outline" size={16} color={colors.secondaryText} />
          <Text variant="secondary" isMuted>
            {t("detail.editNotAllowed")}
          </Text>
        </Row>
      )}
    </BottomBar>
  );
}
