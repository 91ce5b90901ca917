import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

const MENU_ITEMS = [
  { action: "saveDraft", icon: "save-outline", tone: "primary" },
  { action: "goToQuestion", icon: "list-outline", tone: "primary" },
  { action: "discard", icon: "trash-outline", tone: "error" },
] as const;

interface FormMenuProps {
  handlers: Record<(typeof MENU_ITEMS)[number]["action"], () => void>;
}

export function FormMenu({ handlers }: FormMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {MENU_ITEMS.map(({ action, icon, tone }, index) => (
        <ListRow
          key={action}
          title={t(`form.actions.${action}`)}
          leading={<IconTile icon={icon} tone={tone} size={36} isRound />}
          isFirst={index === 0}
          isLast={index === MENU_ITEMS.length - 1}
          onPress={handlers[action]}
        />
      ))}
    </View>
  );
}
