import isEqual from "fast-deep-equal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import type { MapController } from "@/hooks/use-map";
import { useOfflineAreas } from "@/hooks/use-offline-areas";
import { useAppDispatch } from "@/hooks/use-store";
import { getVisibleBounds } from "@/lib/geo/camera";
import type { Bounds } from "@/lib/geo/web-mercator";
import type { MapViewport } from "@/lib/services/tile-coverage";
import { createOfflineArea } from "@/store/offline-area-thunks";
import { AreaDownloadRow } from "./area-download-row";
import { OfflineAreaCard } from "./offline-area-card";

interface OfflineSheetProps {
  map: MapController;
  viewport: MapViewport;
  onShowArea: (bounds: Bounds) => void;
  onClose: () => void;
}

/** Saves the visible area or a bookmark for use without signal, and lists what is saved. */
export function OfflineSheet({
  map: { survey, surveyKey },
  viewport,
  onShowArea,
  onClose,
}: OfflineSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areas = useOfflineAreas(surveyKey);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const { layers, bookmarks } = survey.webMap;
  const excludedTitles = layers.filter(({ allowsDownload }) => !allowsDownload).map(({ title }) => title);
  const canDownload = excludedTitles.length < layers.length;

  let areaNumber = 1;
  while (areas.some(({ name }) => name === t("offline.areaName", { areaNumber }))) areaNumber += 1;
  const visibleArea = {
    name: t("offline.areaName", { areaNumber }),
    bounds: getVisibleBounds(viewport.camera, viewport.size),
  };
  const offeredAreas = [visibleArea, ...bookmarks].filter(
    ({ bounds }) => !areas.some((area) => isEqual(area.bounds, bounds)),
  );

  function reportWrite(write: Promise<void>): Promise<void> {
    setHasWriteFailed(false);
    return write.catch((error: unknown) => {
      console.warn("changing an offline area failed", error);
      setHasWriteFailed(true);
    });
  }

  return (
    <BottomSheet title={t("offline.title")} isOverMap onClose={onClose}>
      {hasWriteFailed && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t("errors.local.title")}
          message={t("errors.storage")}
        />
      )}
      {areas.length > 0 && (
        <Section title={t("offline.onDevice")}>
          <View style={styles.areas}>
            {areas.map((area) => (
              <OfflineAreaCard
                key={area.id}
                area={area}
                onShow={() => onShowArea(area.bounds)}
                onWrite={reportWrite}
              />
            ))}
          </View>
        </Section>
      )}
      {!canDownload && (
        <Notice
          tone="neutral"
          icon="information-circle-outline"
          title={t("offline.notPermitted.title")}
          message={t(layers.length > 0 ? "offline.notPermitted.message" : "offline.notPermitted.noLayers")}
        />
      )}
      {canDownload && offeredAreas.length > 0 && (
        <Section title={t("offline.saveForTrip")}>
          {offeredAreas.map((area, index) => (
            <AreaDownloadRow
              key={area.name}
              surveyKey={surveyKey}
              bounds={area.bounds}
              title={area === visibleArea ? t("offline.downloadThisArea") : area.name}
              icon={area === visibleArea ? "scan-outline" : "bookmark-outline"}
              isFirst={index === 0}
              isLast={index === offeredAreas.length - 1}
              onDownload={() => reportWrite(dispatch(createOfflineArea(surveyKey, area.name, area.bounds)))}
            />
          ))}
        </Section>
      )}
      {canDownload && excludedTitles.length > 0 && (
        <Text variant="secondary" isMuted>
          {t("offline.excludedLayers", { titles: excludedTitles.join(", ") })}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ areas: { gap: spacing.sm } });
