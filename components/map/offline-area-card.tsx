import { formatByteCount } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { DeleteButton } from "@/components/shared/delete-button";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/color-schemes";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useFailureText } from "@/hooks/use-failure-text";
import { useAppDispatch } from "@/hooks/use-store";
import type { OfflineArea } from "@/lib/services/offline-area-service";
import { deleteOfflineArea, pauseOfflineArea, resumeOfflineArea } from "@/store/offline-area-thunks";

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
  action?: "pause" | "resume" | "update";
}

const APPEARANCE_BY_STATUS: Record<OfflineArea["status"], StatusAppearance> = {
  downloading: { tone: "info", icon: "arrow-down-circle-outline", action: "pause" },
  waiting_for_connection: { tone: "warning", icon: "cloud-offline-outline", action: "pause" },
  waiting_for_wifi: { tone: "warning", icon: "wifi-outline", action: "pause" },
  paused: { tone: "neutral", icon: "pause-circle-outline", action: "resume" },
  failed: { tone: "error", icon: "alert-circle-outline", action: "resume" },
  complete: { tone: "success", icon: "checkmark-circle-outline" },
  outdated: { tone: "primary", icon: "checkmark-circle-outline", action: "update" },
};
const ACTION_ICONS = { pause: "pause", resume: "play", update: "refresh" } as const;

interface OfflineAreaCardProps {
  area: OfflineArea;
  onShow: () => void;
  /** Receives each change in progress, to report its failure. */
  onWrite: (write: Promise<void>) => Promise<void>;
}

export function OfflineAreaCard({ area, onShow, onWrite }: OfflineAreaCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const describeFailure = useFailureText();
  const { id, name, status, failure, savedTileCount, tileCount } = area;
  const { tone, icon, action } = APPEARANCE_BY_STATUS[status];
  const isSaved = status === "complete" || status === "outdated";
  const percentage = t("units.percent", {
    value: Math.floor((100 * savedTileCount) / Math.max(tileCount, 1)),
  });
  const statusText = t(`offline.status.${status}`);
  const summary = isSaved ? `${statusText} · ${formatByteCount(t, area.sizeBytes)}` : statusText;

  return (
    <Panel style={styles.card}>
      <Row gap="xs">
        <Pressable role="button" aria-label={`${name}, ${summary}`} onPress={onShow} style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={36} isRound />
          <RowContent>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="secondary" isMuted>
              {summary}
            </Text>
          </RowContent>
        </Pressable>
        {action && (
          <IconButton
            icon={ACTION_ICONS[action]}
            variant="tonal"
            label={`${t(`offline.actions.${action}`)}: ${name}`}
            onPress={() =>
              void onWrite(dispatch(action === "pause" ? pauseOfflineArea(id) : resumeOfflineArea(id)))
            }
          />
        )}
        <DeleteButton
          label={`${t("common.delete")}: ${name}`}
          confirmationTitle={t("offline.confirmDelete.title", { name })}
          confirmationMessage={t("offline.confirmDelete.message")}
          variant="plain"
          onDelete={() => void onWrite(dispatch(deleteOfflineArea(id)))}
        />
      </Row>
      {!isSaved && (
        <Row style={styles.progress}>
          <ProgressBar label={name} value={savedTileCount} maxValue={tileCount} tone="info" />
          <Text variant="captionStrong" isMuted>
            {percentage}
          </Text>
        </Row>
      )}
      {status === "failed" && failure && (
        <Text variant="secondary" color={colors.tones.error.foreground}>
          {failure.kind === "storage_full" ? t("errors.storage") : describeFailure(failure)}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm, paddingEnd: spacing.xs },
  summary: {
    flex: 1,
    minHeight: size.minTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  progress: { paddingEnd: spacing.sm, paddingBottom: spacing.xs },
});
