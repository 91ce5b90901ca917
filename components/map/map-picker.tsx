import type { Geopoint } from "@cairnfield/form-engine";
import { formatPosition } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CoordinateFigures } from "@/components/location/coordinate-figures";
import { CoordinateSheet } from "@/components/location/coordinate-sheet";
import { GeopointPills } from "@/components/location/geopoint-pills";
import { GpsRequestNotice } from "@/components/location/gps-request-notice";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ModalWindow } from "@/components/ui/modal-window";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAccuracy } from "@/hooks/use-accuracy";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useLocation } from "@/hooks/use-location";
import { usePickedPoint } from "@/hooks/use-picked-point";
import { useResponseLocations } from "@/hooks/use-response-locations";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { isLayerVisible, RESPONSE_LAYER } from "@/lib/services/map-layers";
import { MapControls } from "./map-controls";
import { MapLayout } from "./map-layout";
import { MapProblemNotice } from "./map-problem-notice";
import { Crosshair } from "./map-symbols";
import { useMapProblem } from "./use-map-problem";
import { useResponseMarkers } from "./use-response-markers";

interface MapPickerProps {
  survey: Survey;
  title: string;
  initialGeopoint: Geopoint | undefined;
  startsWithSearch: boolean;
  onConfirm: (geopoint: Geopoint) => void;
  onClose: () => void;
}

function MapPickerContent({
  survey,
  title,
  initialGeopoint,
  startsWithSearch,
  onConfirm,
  onClose,
}: MapPickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasPoorAccuracy, thresholdText } = useAccuracy();
  // With large text the coordinates stay in view only if the instruction follows them and the buttons share a row.
  const isTextLarge = useIsTextLarge();
  const location = useLocation();
  const picker = usePickedPoint(survey, initialGeopoint);
  const { map, gpsRequest } = picker;
  const problem = useMapProblem(map);
  const isBlank = problem === "unavailable" || problem === "notSaved";
  // On a blank map, the user cannot see that the default position is not theirs.
  const geopoint = isBlank && picker.isAtDefault ? undefined : picker.geopoint;
  const [isTyping, setIsTyping] = useState(false);
  const { locations: responseLocations } = useResponseLocations(map.surveyKey);
  const markers = useResponseMarkers(
    isLayerVisible(survey, RESPONSE_LAYER) ? responseLocations : undefined,
    map.viewport,
  );

  function startTyping(): void {
    gpsRequest.cancelRequest();
    setIsTyping(true);
  }

  function selectTypedGeopoint(typedGeopoint: Geopoint): void {
    setIsTyping(false);
    picker.selectGeopoint(typedGeopoint);
  }

  const typeAction = {
    label: t("location.typeCoordinates"),
    icon: "keypad-outline",
    onPress: startTyping,
  } as const;

  function getInstruction(): string {
    if (geopoint && hasPoorAccuracy(geopoint))
      return t("map.picker.poorAccuracy", { threshold: thresholdText });
    return t(geopoint ? "map.picker.instruction" : "map.picker.zoomIn");
  }

  const instruction = !isBlank && (
    <Text variant="secondary" isMuted>
      {getInstruction()}
    </Text>
  );

  return (
    <MapLayout
      map={map}
      location={location}
      markers={markers}
      onPress={picker.selectPosition}
      onGestureStart={picker.handleGestureStart}
      onCameraChange={picker.handleCameraChange}
      centerMark={<Crosshair />}
      controls={
        <MapControls
          map={map}
          hasResponseLayer={Boolean(responseLocations?.length)}
          startsWithSearch={startsWithSearch}
          onSearchResult={picker.selectGeopoint}
          onSelectBookmark={picker.showBounds}
          onBack={onClose}
        />
      }
      actions={
        <Row isWrapping>
          <Button
            label={t("location.useGps")}
            icon={isTextLarge ? undefined : "locate-outline"}
            variant="tonal"
            onPress={gpsRequest.requestFix}
            style={styles.action}
          />
          <Button
            label={t("map.picker.confirm")}
            icon={isTextLarge ? undefined : "checkmark-circle-outline"}
            isDisabled={!geopoint}
            onPress={() => geopoint && onConfirm(geopoint)}
            style={styles.action}
          />
        </Row>
      }
    >
      <View style={styles.heading}>
        <Row gap="sm" isWrapping>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {geopoint && <GeopointPills geopoint={geopoint} />}
        </Row>
        {!isTextLarge && instruction}
      </View>
      {gpsRequest.isWaiting ? (
        <GpsRequestNotice request={gpsRequest} location={location} />
      ) : (
        <MapProblemNotice
          map={map}
          alternative={{ message: t("map.picker.alternative"), action: typeAction }}
        />
      )}
      <Panel
        aria-label={[geopoint && formatPosition(geopoint), t("map.picker.editCoordinates")]
          .filter(Boolean)
          .join(". ")}
        onPress={startTyping}
        style={styles.coordinates}
      >
        <CoordinateFigures position={geopoint} />
        <Icon name="create-outline" color={colors.secondaryText} />
      </Panel>
      {isTextLarge && instruction}
      {isTyping && (
        <CoordinateSheet
          initialPosition={geopoint}
          onSubmit={selectTypedGeopoint}
          onClose={() => setIsTyping(false)}
        />
      )}
    </MapLayout>
  );
}

/** Open while mounted. The map moves under a fixed crosshair, by a drag or to a tapped position. */
export function MapPicker(props: MapPickerProps): ReactNode {
  const { background } = useColors();
  return (
    <ModalWindow backgroundColor={background} onClose={props.onClose}>
      <SafeAreaProvider onAccessibilityEscape={props.onClose}>
        <MapPickerContent {...props} />
      </SafeAreaProvider>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { flexGrow: 1 },
  coordinates: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.lg },
  action: { flexGrow: 1, minWidth: "45%", paddingHorizontal: spacing.sm },
});
