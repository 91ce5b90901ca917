import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useColors } from "@/contexts/theme-context";
import { useTimestampFormatter } from "@/hooks/use-timestamp-formatter";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

export interface ResponseRowProps {
  response: ResponseSummary;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function ResponseRow({ response, ...rowProps }: ResponseRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatTimestamp = useTimestampFormatter();
  return (
    <ListRow
      {...rowProps}
      title={response.title ?? t("responses.untitled")}
      subtitle={`${t(`responses.status.${response.status}`)} · ${formatTimestamp(response.updatedAt)}`}
      leading={<IconTile {...STATUS_APPEARANCE[getListedStatus(response.status)]} size={36} isRound />}
      trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    />
  );
}
