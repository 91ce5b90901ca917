import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateMessage } from "@/components/shared/state-message";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useTimestampFormatter } from "@/hooks/use-timestamp-formatter";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { getListedStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

interface RecentResponseRowProps {
  response: ResponseSummary;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

interface RecentResponsesProps {
  responses: ResponseSummary[];
  onSelect: (response: ResponseSummary) => void;
}

function RecentResponseRow({ response, ...rowProps }: RecentResponseRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatTimestamp = useTimestampFormatter();
  return (
    <ListRow
      {...rowProps}
      title={response.title ?? t("responses.untitled")}
      subtitle={`${t(`responses.status.${response.status}`)} · ${formatTimestamp(response.updatedAt)}`}
      leading={<IconTile {...STATUS_APPEARANCE[getListedStatus(response.status)]} size={36} isRound />}
      trailing={<Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    />
  );
}

export function RecentResponses({ responses, onSelect }: RecentResponsesProps): ReactNode {
  const { t } = useTranslation();

  if (responses.length === 0) {
    return (
      <Panel style={styles.emptyPanel}>
        <StateMessage
          icon="documents-outline"
          title={t("surveyHome.empty.title")}
          message={t("surveyHome.empty.message")}
        />
      </Panel>
    );
  }
  return (
    <View>
      <Text role="heading" variant="label" style={styles.heading}>
        {t("surveyHome.recentResponses")}
      </Text>
      {responses.map((response, index) => (
        <RecentResponseRow
          key={response.id}
          response={response}
          isFirst={index === 0}
          isLast={index === responses.length - 1}
          onPress={() => onSelect(response)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyPanel: { flexGrow: 1, padding: 0 },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
