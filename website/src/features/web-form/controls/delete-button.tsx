import { ActionIcon, Group, Popover, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoTrashOutline } from "react-icons/io5";
import { FormButton } from "./form-button";

interface DeleteButtonProps {
  label: string;
  confirmation: string;
  /** Shows `label` as text instead of an icon. */
  isLabelVisible?: boolean;
  onDelete: () => void;
}

export function DeleteButton({
  label,
  confirmation,
  isLabelVisible,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, { toggle, close }] = useDisclosure();

  function confirmDeletion(): void {
    close();
    onDelete();
  }

  return (
    <Popover
      opened={isOpen}
      onDismiss={close}
      position="top-end"
      width={264}
      shadow="md"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        {isLabelVisible ? (
          <FormButton variant="subtle" color="neutral" onClick={toggle}>
            {label}
          </FormButton>
        ) : (
          <ActionIcon variant="light" color="error" size={48} aria-label={label} onClick={toggle}>
            <IoTrashOutline size={20} aria-hidden />
          </ActionIcon>
        )}
      </Popover.Target>
      <Popover.Dropdown>
        <Text fw={600}>{confirmation}</Text>
        <Group grow gap="xs" mt="sm">
          <FormButton variant="default" onClick={close}>
            {t("common.cancel")}
          </FormButton>
          <FormButton variant="filled" color="error" onClick={confirmDeletion}>
            {t("common.delete")}
          </FormButton>
        </Group>
      </Popover.Dropdown>
    </Popover>
  );
}
