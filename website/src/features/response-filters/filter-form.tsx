import { Button, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

/** Keeps the address, which holds the filter, short enough for a server to accept. */
export const MAX_FILTER_VALUE_COUNT = 50;

interface FilterFormProps {
  title: string;
  /** Undefined while the form is incomplete. */
  onApply: (() => void) | undefined;
  children: ReactNode;
}

export function FilterForm({ title, onApply, children }: FilterFormProps): ReactNode {
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onApply?.();
      }}
    >
      <Stack gap="xs">
        <Text size="sm" fw={600} lineClamp={2} dir="auto">
          {title}
        </Text>
        {children}
        <Button type="submit" disabled={!onApply}>
          Apply
        </Button>
      </Stack>
    </form>
  );
}
