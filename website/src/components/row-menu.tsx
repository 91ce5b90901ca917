import { ActionIcon, Menu } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoEllipsisHorizontal } from "react-icons/io5";

export interface MenuAction {
  label: string;
  icon: IconType;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

/** `name` is what the actions apply to. */
export function RowMenu({ name, actions }: { name: string; actions: MenuAction[] }): ReactNode {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${name}`} flex="none">
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {actions.map(({ label, icon: Icon, isDestructive, isDisabled, onSelect }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? "error" : undefined}
            disabled={isDisabled}
            leftSection={<Icon size={16} aria-hidden />}
            onClick={onSelect}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
