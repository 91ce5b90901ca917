import type { QuestionPath } from "@cairnfield/form-engine";
import { getDirectionMark, getQuestionLabel } from "@cairnfield/form-text";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { NumberBadge } from "@/components/ui/number-badge";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import type { Tone } from "@/constants/color-schemes";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useColors } from "@/contexts/theme-context";
import { useFormPages } from "@/hooks/use-form-pages";
import { useAppSelector } from "@/hooks/use-store";
import { selectWorkingResponse } from "@/store/form-slice";
import { summarizePage, type PageStatus } from "./page-summary";

// Deep in a long form, the list opens a few rows above the current page.
const MIN_SCROLLED_PAGE_INDEX = 10;
const PRECEDING_ROW_COUNT = 3;
const COUNTED_STATUSES = ["answered", "invalid", "unanswered"] as const;
const APPEARANCE_BY_STATUS: Record<PageStatus, { tone: Tone; icon: IconName }> = {
  answered: { tone: "success", icon: "checkmark-circle" },
  invalid: { tone: "error", icon: "alert-circle" },
  unanswered: { tone: "neutral", icon: "ellipse-outline" },
  informational: { tone: "neutral", icon: "information-circle-outline" },
};

interface PageListProps {
  onSelect: (path: QuestionPath) => void;
}

/** The content of "Go to question": one row for each visible page. */
export function PageList({ onSelect }: PageListProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const survey = useCompiledSurvey();
  const direction = useTextDirection();
  const { pages, pageIndex } = useFormPages();
  const { formState, language } = useAppSelector(selectWorkingResponse);
  const isSubmitAttempted = useAppSelector((state) => state.form.isSubmitAttempted);
  const form = { t, survey, formState, language, isSubmitAttempted };
  const summaries = pages.map((page) => summarizePage(form, page));

  return (
    <>
      <Row gap="sm" isWrapping>
        {COUNTED_STATUSES.map((status) => {
          const count = summaries.filter((summary) => summary.status === status).length;
          return (
            count > 0 && (
              <Pill
                key={status}
                {...APPEARANCE_BY_STATUS[status]}
                label={t(`form.pageCount.${status}`, { count })}
              />
            )
          );
        })}
      </Row>
      <FlashList
        data={summaries}
        initialScrollIndex={pageIndex < MIN_SCROLLED_PAGE_INDEX ? undefined : pageIndex - PRECEDING_ROW_COUNT}
        keyExtractor={(summary) => summary.path.name}
        renderItem={({ item: { status, path, detail }, index }) => {
          const { tone, icon } = APPEARANCE_BY_STATUS[status];
          const label = getQuestionLabel(form, path);
          return (
            <View style={{ direction }}>
              <ListRow
                title={getDirectionMark(label, direction) + label}
                subtitle={detail}
                leading={<NumberBadge value={index + 1} hasError={status === "invalid"} />}
                trailing={<Icon name={icon} size={24} color={colors.tones[tone].foreground} />}
                hasError={status === "invalid"}
                isFirst={index === 0}
                isLast={index === summaries.length - 1}
                onPress={() => onSelect(path)}
              />
            </View>
          );
        }}
      />
    </>
  );
}
