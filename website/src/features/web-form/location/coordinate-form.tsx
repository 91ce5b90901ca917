import {
  parseCoordinate,
  splitCoordinatePair,
  type CoordinateAxis,
  type Geopoint,
} from "@cairnfield/form-engine";
import { Stack, Text } from "@mantine/core";
import { useId, useState, type ReactNode, type SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { FormButton } from "../controls/form-button";

interface CoordinateFormProps {
  geopoint: Geopoint | undefined;
  onPick: (geopoint: Geopoint) => void;
}

export function CoordinateForm({ geopoint, onPick }: CoordinateFormProps): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const [texts, setTexts] = useState({ lat: String(geopoint?.lat ?? ""), lon: String(geopoint?.lon ?? "") });
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  function submitCoordinates(event: SyntheticEvent): void {
    event.preventDefault();
    const pair = splitCoordinatePair(texts.lat) ?? texts;
    const lat = parseCoordinate(pair.lat, "lat").degrees;
    const lon = parseCoordinate(pair.lon, "lon").degrees;
    if (lat === undefined || lon === undefined) setIsSubmitAttempted(true);
    else onPick({ lat, lon, accuracyM: null, source: "manual" });
  }

  function renderField(axis: CoordinateAxis): ReactNode {
    const errorCode = isSubmitAttempted ? parseCoordinate(texts[axis], axis).errorCode : undefined;
    return (
      <Stack gap={4}>
        <Text component="label" htmlFor={`${id}-${axis}`} size="sm" fw={600}>
          {t(`location.${axis}`)}
        </Text>
        <input
          id={`${id}-${axis}`}
          className={controls.field}
          dir="ltr"
          autoFocus={axis === "lat"}
          autoComplete="off"
          placeholder={t(`location.typed.${axis}.placeholder`)}
          aria-invalid={errorCode !== undefined}
          aria-describedby={errorCode && `${id}-${axis}-error`}
          value={texts[axis]}
          onChange={(event) => setTexts({ ...texts, [axis]: event.target.value })}
        />
        {errorCode && (
          <FieldError id={`${id}-${axis}-error`}>{t(`location.typed.${axis}.${errorCode}`)}</FieldError>
        )}
      </Stack>
    );
  }

  return (
    <Stack component="form" className={controls.card} gap="sm" p="sm" onSubmit={submitCoordinates}>
      {renderField("lat")}
      {renderField("lon")}
      <Text size="sm" c="dimmed">
        {t("location.typed.advice")}
      </Text>
      <FormButton type="submit" variant="filled">
        {t("location.typed.submit")}
      </FormButton>
    </Stack>
  );
}
