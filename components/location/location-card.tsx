import type { Geopoint } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapPreview } from "@/components/map/map-preview";
import { createPinMarker } from "@/components/map/map-symbols";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { mapColors } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useMap } from "@/hooks/use-map";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { STREET_ZOOM } from "@/lib/geo/camera";
import { CoordinateFigures } from "./coordinate-figures";
import { GeopointPills } from "./geopoint-pills";

interface LocationCardProps {
  survey: Survey;
  geopoint: Geopoint;
  onPressMap?: () => void;
  /** These two are drawn over the map's top corners. */
  status?: ReactNode;
  action?: ReactNode;
}

/** A point on a small map, with its coordinates, source and accuracy. */
export function LocationCard({ survey, geopoint, onPressMap, status, action }: LocationCardProps): ReactNode {
  const { accent } = useColors();
  const position = { lat: geopoint.lat, lon: geopoint.lon };
  const target = { center: position, zoom: STREET_ZOOM };
  const map = useMap(survey, target);
  const circle = { id: "accuracy", center: position, fillColor: mapColors.pinAccuracy, strokeColor: accent };

  return (
    <Panel style={styles.card}>
      <MapPreview
        map={map}
        target={target}
        markers={[createPinMarker(position)]}
        circles={geopoint.accuracyM === null ? [] : [{ ...circle, radiusM: geopoint.accuracyM }]}
        onPress={onPressMap}
        style={styles.map}
      >
        <Row justify="space-between" style={styles.overlay}>
          <View style={styles.status}>{status}</View>
          {action}
        </Row>
      </MapPreview>
      <View style={styles.details}>
        <CoordinateFigures position={position} />
        <Row gap="sm" isWrapping>
          <GeopointPills geopoint={geopoint} />
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  map: { height: 190 },
  overlay: { alignItems: "flex-start", padding: spacing.sm, pointerEvents: "box-none" },
  status: { flexShrink: 1, pointerEvents: "none" },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
