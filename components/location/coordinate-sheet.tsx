import {
  parseCoordinate,
  splitCoordinatePair,
  type CoordinateAxis,
  type Geopoint,
} from "@cairnfield/form-engine";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { LatLon } from "@/lib/geo/web-mercator";

// No number pad has the letters, spaces and quotes of degrees, minutes and seconds.
const KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  android: "visible-password",
} as const);

interface CoordinateSheetProps {
  initialPosition: LatLon | undefined;
  onSubmit: (geopoint: Geopoint) => void;
  onClose: () => void;
}

export function CoordinateSheet({ initialPosition, onSubmit, onClose }: CoordinateSheetProps): ReactNode {
  const { t } = useTranslation();
  const lonInput = useRef<TextInput>(null);
  const [texts, setTexts] = useState({
    lat: String(initialPosition?.lat ?? ""),
    lon: String(initialPosition?.lon ?? ""),
  });
  const [showsErrors, setShowsErrors] = useState(false);

  function changeText(axis: CoordinateAxis, text: string): void {
    const isPasted = Math.abs(text.length - texts[axis].length) > 1;
    const pastedPair = isPasted ? splitCoordinatePair(text) : undefined;
    setTexts(pastedPair ?? { ...texts, [axis]: text });
  }

  function submitCoordinates(): void {
    const lat = parseCoordinate(texts.lat, "lat").degrees;
    const lon = parseCoordinate(texts.lon, "lon").degrees;
    if (lat === undefined || lon === undefined) setShowsErrors(true);
    else onSubmit({ lat, lon, accuracyM: null, source: "manual" });
  }

  function getFieldProps(axis: CoordinateAxis): Parameters<typeof TextField>[0] {
    const { errorCode } = parseCoordinate(texts[axis], axis);
    return {
      label: t(`location.${axis}`),
      placeholder: t(`location.typed.${axis}.placeholder`),
      value: texts[axis],
      onChangeText: (text) => changeText(axis, text),
      errorMessage: showsErrors && errorCode ? t(`location.typed.${axis}.${errorCode}`) : undefined,
      keyboardType: KEYBOARD_TYPE,
      autoCorrect: false,
      autoCapitalize: "characters",
    };
  }

  return (
    <BottomSheet title={t("location.typeCoordinates")} onClose={onClose}>
      <TextField
        {...getFieldProps("lat")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => lonInput.current?.focus()}
      />
      <TextField
        {...getFieldProps("lon")}
        ref={lonInput}
        enterKeyHint="done"
        onSubmitEditing={submitCoordinates}
      />
      <Button
        label={t("location.typed.submit")}
        icon="checkmark-circle-outline"
        onPress={submitCoordinates}
      />
      {/* Last, so that both fields fit above the keyboard of a small phone. */}
      <Text variant="secondary" isMuted>
        {t("location.typed.advice")}
      </Text>
    </BottomSheet>
  );
}
