import { Radio, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import classes from "./role-field.module.css";
import { ROLE_LABELS, type Role } from "./roles";

const ROLE_OPTIONS: { role: Role; detail: string }[] = [
  { role: "member", detail: "Fills in the surveys shared with them, in the phone app" },
  { role: "admin", detail: "Also designs surveys, sees every response and manages members" },
];

interface RoleFieldProps {
  value: Role;
  isDisabled?: boolean;
  onChange: (role: Role) => void;
}

export function RoleField({ value, isDisabled, onChange }: RoleFieldProps): ReactNode {
  return (
    <Radio.Group label="Role" value={value} onChange={onChange}>
      <Stack gap="xs">
        {ROLE_OPTIONS.map(({ role, detail }) => (
          <Radio.Card key={role} value={role} disabled={isDisabled} className={classes.card}>
            <Radio.Indicator disabled={isDisabled} iconColor="var(--cf-on-brand)" />
            <div>
              <Text size="sm" fw={600}>
                {ROLE_LABELS[role]}
              </Text>
              <Text size="xs" c="dimmed">
                {detail}
              </Text>
            </div>
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  );
}
