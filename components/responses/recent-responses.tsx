import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateMessage } from "@/components/shared/state-message";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { ResponseRow } from "./response-row";

interface RecentResponsesProps {
  responses: ResponseSummary[];
  onSelect: (response: ResponseSummary) => void;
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
        <ResponseRow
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
