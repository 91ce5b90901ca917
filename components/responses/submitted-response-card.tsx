import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { ResponseHeading } from "./response-heading";
import { ResponseStatusPill } from "./response-status-pill";
import { UploadProgress } from "./upload-progress";

interface SubmittedResponseCardProps {
  response: ResponseSummary;
  linkLabel: string;
  onPress: () => void;
}

export function SubmittedResponseCard({
  response,
  linkLabel,
  onPress,
}: SubmittedResponseCardProps): ReactNode {
  const colors = useColors();
  return (
    <Panel onPress={onPress} style={styles.card}>
      <ResponseHeading response={response} />
      <UploadProgress response={response} />
      <Row
        gap="sm"
        justify="space-between"
        isWrapping
        style={[styles.cardFooter, { borderColor: colors.border }]}
      >
        <ResponseStatusPill response={response} />
        <Row gap="xs">
          <Text variant="secondaryStrong" color={colors.primary}>
            {linkLabel}
          </Text>
          <Icon name="chevron-forward" size={18} color={colors.primary} />
        </Row>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.lg },
  cardFooter: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
  },
});
