import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useTimestampFormatter } from "@/hooks/use-timestamp-formatter";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import { ResponseThumbnail } from "./response-thumbnail";

interface ResponseHeadingProps {
  response: ResponseSummary;
  surveyTitle?: string;
  hasChevron?: boolean;
}

/** The icon separates a detail from the one before it. Unlike a dot, it also reads well at a line break. */
function HeadingDetail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.detail}>
      <Icon name={icon} size={15} color={colors.secondaryText} />
      <Text variant="secondary" isMuted>
        {text}
      </Text>
    </Row>
  );
}

export function ResponseHeading({ response, surveyTitle, hasChevron }: ResponseHeadingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const formatTimestamp = useTimestampFormatter();
  const { updatedAt, attachmentCount, thumbnailFileName, author } = response;

  return (
    <Row>
      {(thumbnailFileName !== null || !isTextLarge) && <ResponseThumbnail fileName={thumbnailFileName} />}
      <RowContent>
        <Text variant="label" numberOfLines={isTextLarge ? 5 : 3}>
          {response.title ?? t("responses.untitled")}
        </Text>
        {surveyTitle !== undefined && <Text variant="secondary">{surveyTitle}</Text>}
        <View style={styles.details}>
          <Text variant="secondary" isMuted>
            {formatTimestamp(updatedAt)}
          </Text>
          {author && (
            <HeadingDetail
              icon="person-outline"
              text={author.displayName ?? t("responses.anonymousAuthor")}
            />
          )}
          {attachmentCount > 0 && (
            <HeadingDetail icon="attach" text={t("responses.attachmentCount", { count: attachmentCount })} />
          )}
        </View>
      </RowContent>
      {hasChevron && <Icon name="chevron-forward" color={colors.secondaryText} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  detail: { gap: 2, maxWidth: "100%" },
});
