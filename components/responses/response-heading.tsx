import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useTimestampText } from "@/hooks/use-timestamp-text";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";

interface ResponseHeadingProps {
  response: ResponseSummary;
  surveyTitle?: string;
  hasChevron?: boolean;
}

export function ResponseHeading({ response, surveyTitle, hasChevron }: ResponseHeadingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const timestampText = useTimestampText(response.updatedAt);

  return (
    <Row>
      <IconTile icon="document-text-outline" size={size.minTarget} />
      <RowContent>
        <Text variant="label" numberOfLines={2}>
          {response.title ?? t("responses.untitled")}
        </Text>
        <Text variant="secondary" isMuted>
          {surveyTitle ? `${timestampText} · ${surveyTitle}` : timestampText}
        </Text>
      </RowContent>
      {hasChevron && <Icon name="chevron-forward" color={colors.secondaryText} />}
    </Row>
  );
}
