import { Group, Progress, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormSelector } from "../state/form-context";
import { getPosition } from "../state/navigation";

export function FormProgress(): ReactNode {
  const { t } = useTranslation();
  const { pageIndex, pageCount } = useFormSelector(getPosition);
  if (pageCount < 2) return null;
  const pageNumber = pageIndex + 1;
  return (
    <Group gap="sm" wrap="nowrap">
      <Progress
        flex={1}
        size={6}
        bg="var(--cf-primary-container)"
        value={(100 * pageNumber) / pageCount}
        transitionDuration={250}
        aria-label={t("form.progress")}
      />
      <Text size="xs" fw={600} c="dimmed">
        <bdi>{t("form.pageNumber", { pageNumber, pageCount })}</bdi>
      </Text>
    </Group>
  );
}
