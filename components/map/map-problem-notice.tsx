import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, type NoticeAction } from "@/components/ui/notice";
import type { MapController } from "@/hooks/use-map";
import { useMapProblem } from "./use-map-problem";

interface MapProblemNoticeProps {
  map: MapController;
  /** Given where the user needs a point: another way to get one. */
  alternative?: { message: string; action: NoticeAction };
}

export function MapProblemNotice({ map, alternative }: MapProblemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const problem = useMapProblem(map);
  if (!problem) return null;
  const canRetry = problem !== "unavailable" && problem !== "notSaved";
  const offered = problem === "layerFailed" ? undefined : alternative;
  const retryAction = canRetry ? { label: t("common.tryAgain"), onPress: map.tiles.reloadTiles } : undefined;

  return (
    <Notice
      tone="warning"
      icon={problem === "notSaved" ? "cloud-offline-outline" : "map-outline"}
      title={t(`map.problems.${problem}.title`)}
      message={offered?.message ?? t(`map.problems.${problem}.message`)}
      action={offered?.action ?? retryAction}
      secondaryAction={offered && retryAction}
    />
  );
}
