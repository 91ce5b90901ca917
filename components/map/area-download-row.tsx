import { formatByteCount } from "@cairnfield/form-text";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useColors } from "@/contexts/theme-context";
import { useAction } from "@/hooks/use-action";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { Bounds } from "@/lib/geo/web-mercator";
import type { AreaEstimate } from "@/lib/services/offline-area-service";
import { useEstimateAreaQuery } from "@/store/location-api";

interface AreaDownloadRowProps {
  surveyKey: SurveyKey;
  bounds: Bounds;
  title: string;
  icon: IconName;
  isFirst: boolean;
  isLast: boolean;
  onDownload: () => Promise<void>;
}

function describeEstimate(t: TFunction, estimate: AreaEstimate | undefined): string {
  switch (estimate?.status) {
    case undefined:
      return t("common.loading");
    case "ready":
      return t(estimate.isDetailReduced ? "offline.estimate.reduced" : "offline.estimate.ready", {
        size: formatByteCount(t, estimate.sizeBytes),
      });
    case "not_enough_space":
      return t("offline.estimate.notEnoughSpace", { size: formatByteCount(t, estimate.sizeBytes) });
    case "too_large":
      return t("offline.estimate.tooLarge");
    case "not_permitted":
      return t("offline.estimate.nothingHere");
  }
}

/** An area that can be downloaded, with its estimated size. */
export function AreaDownloadRow({
  surveyKey,
  bounds,
  icon,
  onDownload,
  ...rowProps
}: AreaDownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { runAction } = useAction();
  const { currentData: estimate } = useEstimateAreaQuery({ ...surveyKey, bounds });
  const isReady = estimate?.status === "ready";
  return (
    <ListRow
      {...rowProps}
      subtitle={describeEstimate(t, estimate)}
      leading={<IconTile icon={icon} tone={isReady ? "primary" : "neutral"} size={36} isRound />}
      trailing={isReady && <Icon name="download-outline" size={22} color={colors.primary} />}
      isDisabled={!isReady}
      onPress={() => runAction(onDownload)}
    />
  );
}
