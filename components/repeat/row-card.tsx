import { summarizeRow } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { NumberBadge } from "@/components/ui/number-badge";
import { Panel } from "@/components/ui/panel";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useColors } from "@/contexts/theme-context";
import { useFormSelector } from "@/hooks/use-form-selector";

export interface RepeatRowProps {
  rowId: string;
  rowNumber: number;
  onOpenRow: (rowId: string) => void;
}

export function RowChevron(): ReactNode {
  const colors = useColors();
  const name = useTextDirection() === "rtl" ? "chevron-back" : "chevron-forward";
  return <Icon name={name} size={18} color={colors.secondaryText} />;
}

export function RowCard({ rowId, rowNumber, onOpenRow }: RepeatRowProps): ReactNode {
  const { t } = useTranslation();
  const errorColor = useColors().tones.error.foreground;
  const { answers, errorText } = useFormSelector((form) => summarizeRow(form, rowId));
  const [firstAnswer, ...otherAnswers] = answers;
  const title = firstAnswer?.text ?? t("repeat.emptyRow");
  const details = otherAnswers.map(({ label, text }) => `${label}: ${text}`);

  return (
    <Panel
      aria-label={[t("repeat.rowNumber", { rowNumber }), title, ...details, errorText]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onOpenRow(rowId)}
      style={errorText !== undefined && { borderColor: errorColor }}
    >
      <Row>
        <NumberBadge value={rowNumber} hasError={errorText !== undefined} />
        <RowContent>
          <Text variant="bodyStrong" isMuted={!firstAnswer} numberOfLines={2}>
            {title}
          </Text>
          {otherAnswers.map(({ name, label, text }) => (
            <Text key={name} variant="secondary" isMuted numberOfLines={2}>
              {`${label}  `}
              <Text variant="secondaryStrong">{text}</Text>
            </Text>
          ))}
          {errorText !== undefined && (
            <Text variant="secondaryStrong" color={errorColor} numberOfLines={3}>
              {errorText}
            </Text>
          )}
        </RowContent>
        <RowChevron />
      </Row>
    </Panel>
  );
}
