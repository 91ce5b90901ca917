import { Avatar, Menu, Text, UnstyledButton, useMantineColorScheme } from "@mantine/core";
import type { ReactNode } from "react";
import {
  IoCodeOutline,
  IoDesktopOutline,
  IoLogOutOutline,
  IoMoonOutline,
  IoPersonOutline,
  IoSunnyOutline,
} from "react-icons/io5";
import { Link } from "react-router";
import { ROLE_LABELS } from "~/features/members/roles";
import classes from "./account-menu.module.css";
import { useCurrentUser } from "./session-gate";
import { SIGN_OUT_STATE } from "./sign-out-page";

const COLOR_SCHEMES = [
  { value: "light", label: "Light", icon: IoSunnyOutline },
  { value: "dark", label: "Dark", icon: IoMoonOutline },
  { value: "auto", label: "System", icon: IoDesktopOutline },
] as const;

export function AccountMenu({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const user = useCurrentUser();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.button} aria-label={`Account menu: ${user.displayName}`}>
          <Avatar name={user.displayName} variant="filled" color="primary" size={32} aria-hidden />
          <span className={classes.identity}>
            <Text span fz={13} fw={600} truncate>
              {user.displayName}
            </Text>
            <Text span size="xs" c="dimmed">
              {ROLE_LABELS[user.role]}
            </Text>
          </span>
          <IoCodeOutline size={14} className={classes.chevrons} aria-hidden />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          component={Link}
          to="/account"
          leftSection={<IoPersonOutline size={16} aria-hidden />}
          onClick={onNavigate}
        >
          Account
        </Menu.Item>
        <Menu.Divider />
        <Menu.Label>Appearance</Menu.Label>
        {COLOR_SCHEMES.map(({ value, label, icon: Icon }) => (
          <Menu.RadioItem
            key={value}
            value={value}
            checked={value === colorScheme}
            rightSection={<Icon size={16} aria-hidden />}
            onChange={() => setColorScheme(value)}
          >
            {label}
          </Menu.RadioItem>
        ))}
        <Menu.Divider />
        <Menu.Item
          component={Link}
          to="/sign-out"
          state={SIGN_OUT_STATE}
          leftSection={<IoLogOutOutline size={16} aria-hidden />}
          onClick={onNavigate}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
