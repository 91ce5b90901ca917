import type { AttachmentKind } from "@cairnfield/form-engine";
import { formatByteCount } from "@cairnfield/form-text";
import { Group, Loader, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconType } from "react-icons";
import { IoCheckmarkCircle, IoCloudOfflineOutline } from "react-icons/io5";
import controls from "../controls/controls.module.css";
import { DeleteButton } from "../controls/delete-button";
import { FormButton } from "../controls/form-button";
import type { Attachment, StoredFile } from "../state/form-store";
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
      {isBusy ? <Loader size={30} /> : <Icon size="1.875em" aria-hidden />}
      {t(isBusy ? "media.busy" : `media.${kind}.capture`)}
    </button>
  );
}

interface CapturedCardProps extends CaptureProps {
  file: Attachment | StoredFile;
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
  file,
  onDelete,
  children,
}: CapturedCardProps): ReactNode {
  const { t } = useTranslation();
  const isMissing = "url" in file && file.url === undefined;
  const StatusIcon = isMissing ? IoCloudOfflineOutline : IoCheckmarkCircle;
  return (
    <div className={controls.card}>
      {!isMissing && children}
      <div className={controls.cardFooter}>
        <Text component="div" flex="1 1 auto" role="status">
          <Group
            gap={4}
            wrap="nowrap"
            c={isMissing ? "var(--cf-warning)" : "var(--cf-success)"}
            fz="sm"
            fw={600}
          >
            <StatusIcon size={16} aria-hidden />
            {t(isMissing ? "web.fileMissing" : `media.${kind}.added`)}
          </Group>
          <Text size="xs" c="dimmed">
            {formatByteCount(t, file.sizeBytes)}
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
