import type { AttachmentKind } from "@cairnfield/form-engine";
import { formatByteCount } from "@cairnfield/form-text";
import { Group, Loader, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconType } from "react-icons";
import { IoCheckmarkCircle } from "react-icons/io5";
import controls from "../controls/controls.module.css";
import { DeleteButton } from "../controls/delete-button";
import { FormButton } from "../controls/form-button";
import classes from "./media.module.css";

interface CaptureProps {
  kind: AttachmentKind;
  icon: IconType;
  isReadOnly: boolean;
  isBusy?: boolean;
  onCapture: () => void;
}

/** The dashed target of an unanswered media question. */
export function CaptureTarget({ kind, icon: Icon, isReadOnly, isBusy, onCapture }: CaptureProps): ReactNode {
  const { t } = useTranslation();
  if (isReadOnly) return <Text c="dimmed">{t("form.notAnswered")}</Text>;
  return (
    <button type="button" className={classes.target} disabled={isBusy} onClick={onCapture}>
      {isBusy ? <Loader size={30} /> : <Icon size={30} aria-hidden />}
      {t(isBusy ? "media.busy" : `media.${kind}.capture`)}
    </button>
  );
}

interface CapturedCardProps extends CaptureProps {
  sizeBytes: number;
  onDelete: () => void;
  /** The preview. */
  children: ReactNode;
}

export function CapturedCard({
  kind,
  icon,
  isReadOnly,
  isBusy,
  onCapture,
  sizeBytes,
  onDelete,
  children,
}: CapturedCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={controls.card}>
      {children}
      <div className={controls.cardFooter}>
        <Text component="div" flex="1 1 auto" role="status">
          <Group gap={4} wrap="nowrap" c="var(--cf-success)" fz="sm" fw={600}>
            <IoCheckmarkCircle size={16} aria-hidden />
            {t(`media.${kind}.added`)}
          </Group>
          <Text size="xs" c="dimmed">
            {formatByteCount(t, sizeBytes)}
          </Text>
        </Text>
        {!isReadOnly && (
          <Group gap={8} wrap="nowrap">
            <FormButton icon={kind === "photo" ? icon : undefined} loading={isBusy} onClick={onCapture}>
              {t(`media.${kind}.replace`)}
            </FormButton>
            <DeleteButton
              label={t("common.delete")}
              confirmation={t(`media.${kind}.confirmDelete`)}
              onDelete={onDelete}
            />
          </Group>
        )}
      </div>
    </div>
  );
}
