import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { LISTED_STATUSES, type CountsByStatus, type ListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

interface StatusTilesProps {
  counts: CountsByStatus;
  onSelect: (status: ListedStatus) => void;
}

export function StatusTiles({ counts, onSelect }: StatusTilesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Row isWrapping>
      {LISTED_STATUSES.map((status) => {
        const label = t(`responses.lists.${status}`);
        return (
          <Panel
            key={status}
            aria-label={`${label}, ${counts[status]}`}
            onPress={() => onSelect(status)}
            style={styles.tile}
          >
            <IconTile {...STATUS_APPEARANCE[status]} size={size.minTarget} />
            <View style={styles.texts}>
              <Text variant="secondary" isMuted>
                {label}
              </Text>
              <Text variant="figure">{counts[status]}</Text>
            </View>
            <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
          </Panel>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "47%",
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingVertical: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
  },
  texts: { flexGrow: 1, paddingLeft: 10 },
});
