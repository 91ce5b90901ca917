import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, spacing } from "@/constants/design-tokens";
import { useMap } from "@/hooks/use-map";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { getResponsesTarget } from "@/lib/services/map-layers";
import { MapButton } from "./map-button";
import { MapPreview } from "./map-preview";
import { useResponseMarkers } from "./use-response-markers";

const MARKER_MARGIN_DP = 56;

interface ResponseMapPanelProps {
  survey: Survey;
  locations: ResponseLocation[];
  onOpenResponse: (location: ResponseLocation) => void;
  onOpenMap: () => void;
}

/** Survey home's map. */
export function ResponseMapPanel({
  survey,
  locations,
  onOpenResponse,
  onOpenMap,
}: ResponseMapPanelProps): ReactNode {
  const { t } = useTranslation();
  const target = getResponsesTarget(survey, locations, { marginDp: MARKER_MARGIN_DP });
  const map = useMap(survey, target);
  const isEmpty = map.isUnavailable && locations.length === 0;
  const markers = useResponseMarkers(locations, map.viewport, ([first, second]) =>
    first && !second ? onOpenResponse(first) : onOpenMap(),
  );

  return (
    <Panel style={[styles.panel, !isEmpty && styles.growingPanel]}>
      <Row gap="xs" justify="space-between" isWrapping style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {t("map.responses.title")}
        </Text>
        <Text variant="secondary" isMuted>
          {t("map.responses.locatedCount", { count: locations.length })}
        </Text>
      </Row>
      <MapPreview
        map={map}
        target={target}
        markers={markers}
        onPress={isEmpty ? undefined : onOpenMap}
        style={isEmpty ? styles.emptyMap : styles.map}
      >
        {!isEmpty && (
          <View style={styles.expandButton}>
            <MapButton icon="expand-outline" label={t("map.responses.open")} onPress={onOpenMap} />
          </View>
        )}
      </MapPreview>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, borderRadius: radius.tile, overflow: "hidden" },
  growingPanel: { flexGrow: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  map: { minHeight: 300, flexGrow: 1 },
  emptyMap: { height: 104 },
  expandButton: { position: "absolute", right: spacing.md, bottom: spacing.xxl + spacing.xs },
});
