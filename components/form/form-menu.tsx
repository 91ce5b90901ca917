import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useFormPages } from "@/hooks/use-form-pages";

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
  const { pages } = useFormPages();
  const items = MENU_ITEMS.filter(({ action }) => action !== "goToQuestion" || pages.length > 0);
  return (
    <View>
      {items.map(({ action, icon, tone }, index) => (
        <ListRow
          key={action}
          title={t(`form.actions.${action}`)}
          leading={<IconTile icon={icon} tone={tone} size={36} isRound />}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onPress={handlers[action]}
        />
      ))}
    </View>
  );
}
