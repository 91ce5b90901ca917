import {
  getQuestion,
  listEnclosingGroups,
  listRowQuestionPaths,
  type QuestionPath,
  type RowPosition,
} from "@cairnfield/form-engine";
import { getQuestionLabel } from "@cairnfield/form-text";
import { Group, Text, Title } from "@mantine/core";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoDocumentOutline } from "react-icons/io5";
import { useStore } from "zustand";
import { StateMessage } from "~/components/state-message";
import { DeleteButton } from "../controls/delete-button";
import { deleteRow } from "../state/answer-actions";
import { useFormHost, useFormSelector } from "../state/form-context";
import type { FormSession, ScrollRequest } from "../state/form-store";
import { getPosition, showQuestion } from "../state/navigation";
import { useRepeat } from "../state/use-repeat";
import classes from "./layout.module.css";
import { QuestionList } from "./question-list";

const FOCUSABLE_SELECTOR = "input:not([hidden], :disabled), textarea, button:not(:disabled)";

/** The questions of the open row or page, each preceded by the groups that start with it. */
function listShownPaths(session: FormSession): QuestionPath[] {
  const { survey, formState } = session;
  const { page, openRow } = getPosition(session);
  const paths = openRow
    ? listRowQuestionPaths(survey, formState, openRow.rowId)
    : (page?.questionPaths ?? []);
  const names = paths.flatMap(({ name }) =>
    [...listEnclosingGroups(survey, name), getQuestion(survey, name)].map((question) => question.name),
  );
  return [...new Set(names)].map((name) => ({ name, rowId: openRow?.rowId }));
}

function RowHeading({ row: { rowId, repeatPath, index } }: { row: RowPosition }): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const label = useFormSelector((form) => getQuestionLabel(form, repeatPath));
  const { rowIds, canDeleteRow } = useRepeat(repeatPath);
  const rowNumber = index + 1;

  function closeAndDeleteRow(): void {
    showQuestion(store, repeatPath);
    deleteRow(store, rowId);
  }

  return (
    <Group justify="space-between" wrap="nowrap">
      <Text component="div" miw={0}>
        <Text fz={15} fw={700} c="var(--cf-primary)">
          <bdi>{label}</bdi>
        </Text>
        <Title order={2} fz={22} fw={700}>
          {t("repeat.rowPosition", { rowNumber, rowCount: rowIds.length })}
        </Title>
      </Text>
      {canDeleteRow && (
        <DeleteButton
          label={t("repeat.deleteRow")}
          confirmation={t("repeat.confirmDelete", { rowNumber })}
          onDelete={closeAndDeleteRow}
        />
      )}
    </Group>
  );
}

interface FormPageProps {
  /** Brings a question into view, or the top of the page when `element` is undefined. */
  onScrollTo: (element: HTMLElement | undefined) => void;
}

/** The current page, or the repeat row that is open in its place. */
export function FormPage({ onScrollTo }: FormPageProps): ReactNode {
  const { t } = useTranslation();
  const pageRef = useRef<HTMLDivElement>(null);
  const { page, pageIndex, pageCount, openRow } = useFormSelector(getPosition);
  const paths = useFormSelector(listShownPaths);
  const scrollRequest = useStore(useFormHost().store, (session) => session.scrollRequest);

  const applyScrollRequest = useEffectEvent(({ questionName, movesFocus }: ScrollRequest) => {
    const selector = `[data-question-name="${CSS.escape(questionName ?? "")}"]`;
    const question = pageRef.current?.querySelector<HTMLElement>(selector) ?? undefined;
    const focusTarget =
      question?.querySelector<HTMLElement>(FOCUSABLE_SELECTOR) ?? question ?? pageRef.current;
    if (movesFocus) focusTarget?.focus({ preventScroll: true });
    onScrollTo(question);
  });
  useEffect(() => {
    if (scrollRequest) applyScrollRequest(scrollRequest);
  }, [scrollRequest]);

  if (!page)
    return <StateMessage icon={IoDocumentOutline} title={t("form.empty.title")} message={t("web.empty")} />;
  return (
    <div
      key={openRow?.rowId ?? page.name}
      ref={pageRef}
      role="group"
      aria-label={
        openRow
          ? t("repeat.rowNumber", { rowNumber: openRow.index + 1 })
          : t("form.pageNumber", { pageNumber: pageIndex + 1, pageCount })
      }
      tabIndex={-1}
      className={classes.page}
      data-single-question={(!openRow && !page.groupPath && page.questionPaths.length === 1) || undefined}
    >
      {openRow && <RowHeading row={openRow} />}
      <QuestionList paths={paths} scrollTargetName={scrollRequest?.questionName} />
    </div>
  );
}
