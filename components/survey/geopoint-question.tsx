import { geopointSchema, type Geopoint } from "@cairnfield/form-engine";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { CoordinateSheet } from "@/components/location/coordinate-sheet";
import { GpsPill } from "@/components/location/gps-pill";
import { GpsRequestNotice } from "@/components/location/gps-request-notice";
import { LocationBlockerNotice } from "@/components/location/location-blocker-notice";
import { LocationCard } from "@/components/location/location-card";
import { PoorAccuracyNotice } from "@/components/location/poor-accuracy-notice";
import { FloatingSurface } from "@/components/map/map-button";
import { MapPicker } from "@/components/map/map-picker";
import { CaptureTarget } from "@/components/media/capture-target";
import { DeleteButton } from "@/components/shared/delete-button";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import { useAccuracy } from "@/hooks/use-accuracy";
import { useGpsRequest } from "@/hooks/use-gps-request";
import { useLocation } from "@/hooks/use-location";
import { useAppSelector } from "@/hooks/use-store";
import { useStoredSurvey } from "@/hooks/use-survey";
import { selectWorkingResponse } from "@/store/form-slice";
import type { QuestionInputProps } from "./question-input-props";

type EntryMode = "map" | "address" | "typing";

export function GeopointQuestion({
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useDeviceServices();
  const { hasPoorAccuracy } = useAccuracy();
  const survey = useStoredSurvey(useAppSelector((state) => selectWorkingResponse(state).identity));
  const [entryMode, setEntryMode] = useState<EntryMode>();
  const gpsRequest = useGpsRequest(setGeopoint);
  const geopoint = geopointSchema.safeParse(value).data;
  const isPoor = geopoint !== undefined && hasPoorAccuracy(geopoint);
  // A good answer needs no receiver, which spares the battery on a long page.
  const location = useLocation(!isReadOnly && (!geopoint || isPoor || gpsRequest.isWaiting));
  const alternative = t("location.blockers.questionAlternative");

  function setGeopoint(newGeopoint: Geopoint): void {
    haptics.playFeedback("success");
    setEntryMode(undefined);
    onChange(newGeopoint);
  }

  function startEntry(mode: EntryMode): void {
    Keyboard.dismiss();
    gpsRequest.cancelRequest();
    setEntryMode(mode);
  }

  function clearAnswer(): void {
    gpsRequest.cancelRequest();
    onChange(undefined);
  }

  function renderGpsStatus(): ReactNode {
    if (gpsRequest.isWaiting) {
      return <GpsRequestNotice request={gpsRequest} location={location} alternative={alternative} />;
    }
    if (geopoint)
      return isPoor && <PoorAccuracyNotice message={t("location.poorAccuracy.questionMessage")} />;
    if (location.status === "denied" || location.status === "disabled" || location.status === "approximate") {
      return <LocationBlockerNotice blocker={location.status} alternative={alternative} />;
    }
    return (
      <CaptureTarget
        kind="location"
        questionLabel={label}
        hasError={hasError}
        isReadOnly={isReadOnly}
        onPress={gpsRequest.requestFix}
      >
        {location.status !== "undetermined" && <GpsPill location={location} />}
      </CaptureTarget>
    );
  }

  const buttonProps = { variant: "tonal", isCompact: true, style: styles.button } as const;
  const deleteButton = (
    <FloatingSurface>
      <DeleteButton
        label={`${t("common.delete")}: ${label}`}
        confirmationTitle={t("location.confirmDelete")}
        variant="plain"
        color={colors.tones.error.foreground}
        onDelete={clearAnswer}
      />
    </FloatingSurface>
  );

  return (
    <View style={styles.question}>
      {geopoint && survey && (
        <LocationCard
          survey={survey}
          geopoint={geopoint}
          onPressMap={isReadOnly ? undefined : () => startEntry("map")}
          status={
            isPoor && location.status === "ready" && !gpsRequest.isWaiting && <GpsPill location={location} />
          }
          action={!isReadOnly && deleteButton}
        />
      )}
      {renderGpsStatus()}
      {!isReadOnly && (
        <>
          <Row gap="sm" isWrapping>
            {geopoint && (
              <Button
                {...buttonProps}
                label={t("location.useGps")}
                icon="locate-outline"
                onPress={gpsRequest.requestFix}
              />
            )}
            <Button
              {...buttonProps}
              label={t("location.map")}
              icon="map-outline"
              onPress={() => startEntry("map")}
            />
            {survey?.webMap.hasAddressSearch && (
              <Button
                {...buttonProps}
                label={t("location.address")}
                icon="search-outline"
                onPress={() => startEntry("address")}
              />
            )}
          </Row>
          <Button
            variant="plain"
            isCompact
            label={t("location.typeCoordinates")}
            icon="keypad-outline"
            onPress={() => startEntry("typing")}
          />
        </>
      )}
      {entryMode === "typing" && (
        <CoordinateSheet
          initialPosition={geopoint}
          onSubmit={setGeopoint}
          onClose={() => setEntryMode(undefined)}
        />
      )}
      {(entryMode === "map" || entryMode === "address") && survey && (
        <MapPicker
          survey={survey}
          title={label}
          initialGeopoint={geopoint}
          startsWithSearch={entryMode === "address"}
          onConfirm={setGeopoint}
          onClose={() => setEntryMode(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
