import type { Geopoint } from "@cairnfield/form-engine";
import { formatAccuracy, formatDistance, formatPosition } from "@cairnfield/form-text";
import { Center, Group, Loader, Stack, Text } from "@mantine/core";
import { lazy, Suspense, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoWarningOutline } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { Pill } from "~/components/pill";
import controls from "../controls/controls.module.css";
import { DeleteButton } from "../controls/delete-button";
import { LOAD_FAILURE_MODULE } from "../controls/load-failure-notice";
import { useFormHost } from "../state/form-context";
import type { LocationMapProps } from "./location-map";
import classes from "./location.module.css";

const ACCURACY_THRESHOLD_M = 10;
const LocationMap = lazy<ComponentType<LocationMapProps>>(() =>
  import("./location-map").then(
    (module) => ({ default: module.LocationMap }),
    () => LOAD_FAILURE_MODULE,
  ),
);

interface LocationCardProps {
  geopoint: Geopoint | undefined;
  isReadOnly: boolean;
  onChange: (geopoint: Geopoint | undefined) => void;
}

export function LocationCard({ geopoint, isReadOnly, onChange }: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const { surveyMap } = useFormHost();
  const accuracyM = geopoint?.accuracyM ?? undefined;
  const isPoor = accuracyM !== undefined && accuracyM > ACCURACY_THRESHOLD_M;
  const placeholder = (
    <Center className={classes.mapFrame}>
      <Loader role="status" aria-label={t("common.loading")} />
    </Center>
  );

  return (
    <>
      <div className={controls.card}>
        {surveyMap && (
          <Suspense fallback={placeholder}>
            <LocationMap
              geopoint={geopoint}
              surveyMap={surveyMap}
              isReadOnly={isReadOnly}
              onPick={onChange}
            />
          </Suspense>
        )}
        <div className={controls.cardFooter}>
          <Stack role="status" gap={2} flex={1} miw={0} mih={48} justify="center">
            <Text fw={600} lh={1.3}>
              {geopoint ? formatPosition(geopoint) : t("web.location.empty")}
            </Text>
            {!isReadOnly && (
              <Text size="xs" c="dimmed">
                {t(geopoint ? "web.location.adjust" : "web.location.place")}
              </Text>
            )}
            {geopoint && (
              <Group gap={4} my={4}>
                <Pill tone="neutral">{t(`location.sources.${geopoint.source}`)}</Pill>
                {accuracyM !== undefined && (
                  <Pill tone={isPoor ? "warning" : "success"} icon={isPoor ? IoWarningOutline : undefined}>
                    {t("location.accuracy", { accuracy: formatAccuracy(t, accuracyM, "metric") })}
                  </Pill>
                )}
              </Group>
            )}
          </Stack>
          {geopoint && !isReadOnly && (
            <DeleteButton
              label={t("common.delete")}
              confirmation={t("location.confirmDelete")}
              onDelete={() => onChange(undefined)}
            />
          )}
        </div>
      </div>
      {isPoor && (
        <Notice
          tone="warning"
          title={t("location.poorAccuracy.title", {
            threshold: formatDistance(t, ACCURACY_THRESHOLD_M, "metric"),
          })}
        >
          {t("location.poorAccuracy.questionMessage")}
        </Notice>
      )}
    </>
  );
}
