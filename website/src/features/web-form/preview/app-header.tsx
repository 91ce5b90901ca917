import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { LanguageSwitch } from "../layout/language-switch";
import { useFormSelector } from "../state/form-context";

/** The form's header as the phone app lays it out. */
export function AppHeader(): ReactNode {
  const title = useFormSelector(({ survey }) => survey.definition.title);
  return (
    <Group justify="space-between" gap="xs" wrap="nowrap" mih={48} mx="20px" mt={10}>
      <Text fz={17} fw={700} lh={1.25} lineClamp={2}>
        <bdi>{title}</bdi>
      </Text>
      <LanguageSwitch isCompact />
    </Group>
  );
}
