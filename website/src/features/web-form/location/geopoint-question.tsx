import { geopointSchema, type Geopoint } from "@cairnfield/form-engine";
import { Group, Stack } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoKeypadOutline, IoLocateOutline, IoSearch } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { FormButton } from "../controls/form-button";
import type { QuestionInputProps } from "../questions/question-input-props";
import { useFormHost } from "../state/form-context";
import { AddressSearch } from "./address-search";
import { CoordinateForm } from "./coordinate-form";
import { LocationCard } from "./location-card";
import { useGps, type GpsStatus } from "./use-gps";

type Panel = "address" | "coordinates";

function GpsNotice({ status }: { status: GpsStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === "idle") return null;
  if (status === "waiting")
    return (
      <Notice tone="info" title={t("location.searching.title")}>
        {t("location.searching.message")}
      </Notice>
    );
  return (
    <Notice
      tone="warning"
      title={t(status === "denied" ? "location.blockers.denied.title" : "web.location.unavailable")}
    >
      {status === "denied" && t("web.location.denied")}
      {status === "insecure" && t("web.insecure")} {t("location.blockers.questionAlternative")}
    </Notice>
  );
}

export function GeopointQuestion({ value, isReadOnly, ariaProps, onChange }: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const { surveyMap } = useFormHost();
  const geopoint = useMemo(() => geopointSchema.safeParse(value).data, [value]);
  const gps = useGps(onChange);
  const [openPanel, setOpenPanel] = useState<Panel>();

  function changeGeopoint(newGeopoint: Geopoint | undefined): void {
    gps.cancelRequest();
    setOpenPanel(undefined);
    onChange(newGeopoint);
  }

  function getToggleProps(panel: Panel): { "aria-expanded": boolean; onClick: () => void } {
    return {
      "aria-expanded": openPanel === panel,
      onClick: () => setOpenPanel(openPanel === panel ? undefined : panel),
    };
  }

  return (
    <Stack gap={8} role="group" {...ariaProps}>
      <LocationCard geopoint={geopoint} isReadOnly={isReadOnly} onChange={changeGeopoint} />
      <GpsNotice status={gps.status} />
      {!isReadOnly && (
        <Group gap={8}>
          <FormButton flex="1 1 7.5rem" icon={IoLocateOutline} onClick={gps.requestFix}>
            {t("location.useGps")}
          </FormButton>
          {surveyMap?.hasAddressSearch && (
            <FormButton flex="1 1 7.5rem" icon={IoSearch} {...getToggleProps("address")}>
              {t("location.address")}
            </FormButton>
          )}
          <FormButton
            flex="1 1 11.25rem"
            variant="subtle"
            icon={IoKeypadOutline}
            {...getToggleProps("coordinates")}
          >
            {t("location.typeCoordinates")}
          </FormButton>
        </Group>
      )}
      {openPanel === "address" && <AddressSearch onPick={changeGeopoint} />}
      {openPanel === "coordinates" && <CoordinateForm geopoint={geopoint} onPick={changeGeopoint} />}
    </Stack>
  );
}
