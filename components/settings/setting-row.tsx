import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useColors } from "@/contexts/theme-context";

export interface SettingRowProps extends Omit<ListRowProps, "leading"> {
  icon: IconName;
}

export function SettingRow({ icon, ...rowProps }: SettingRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      leading={<IconTile icon={icon} size={36} isRound />}
      trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
      {...rowProps}
    />
  );
}
