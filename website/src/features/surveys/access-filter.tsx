import { Button, Menu, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoChevronDown } from "react-icons/io5";
import type { AccessSummary } from "~/features/sharing/access-summary";

export type AccessChoice = AccessSummary["kind"] | "any";

const ACCESS_OPTIONS: { value: AccessChoice; label: string }[] = [
  { value: "any", label: "Any" },
  { value: "public", label: "Public" },
  { value: "organization", label: "Organization" },
  { value: "selected", label: "Groups or members" },
  { value: "none", label: "Not shared" },
];

interface AccessFilterProps {
  value: AccessChoice;
  onChange: (value: AccessChoice) => void;
}

export function AccessFilter({ value, onChange }: AccessFilterProps): ReactNode {
  return (
    <Menu>
      <Menu.Target>
        <Button variant="default" px="sm" rightSection={<IoChevronDown size={14} aria-hidden />}>
          <span>
            <Text span inherit fw={400} c="dimmed">
              Access
            </Text>{" "}
            {ACCESS_OPTIONS.find((option) => option.value === value)?.label}
          </span>
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {ACCESS_OPTIONS.map((option) => (
          <Menu.RadioItem
            key={option.value}
            value={option.value}
            checked={option.value === value}
            closeMenuOnClick
            onChange={() => onChange(option.value)}
          >
            {option.label}
          </Menu.RadioItem>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
