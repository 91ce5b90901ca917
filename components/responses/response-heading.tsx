import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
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

export function ResponseHeading({ response, surveyTitle, hasChevron }: ResponseHeadingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const formatTimestamp = useTimestampFormatter();
  const { updatedAt, attachmentCount, thumbnailFileName, author } = response;
  const details = [
    formatTimestamp(updatedAt),
    author && (author.displayName ?? t("responses.anonymousAuthor")),
    attachmentCount > 0 && t("responses.attachmentCount", { count: attachmentCount }),
  ];

  return (
    <Row>
      {(thumbnailFileName !== null || !isTextLarge) && <ResponseThumbnail fileName={thumbnailFileName} />}
      <RowContent>
        <Text variant="label" numberOfLines={isTextLarge ? 5 : 3}>
          {response.title ?? t("responses.untitled")}
        </Text>
        {surveyTitle !== undefined && <Text variant="secondary">{surveyTitle}</Text>}
        <Text variant="secondary" isMuted>
          {details.filter(Boolean).join(" · ")}
        </Text>
      </RowContent>
      {hasChevron && <Icon name="chevron-forward" color={colors.secondaryText} />}
    </Row>
  );
}
