import { listValidationErrors, type RowPosition } from "@cairnfield/form-engine";
import { describeErrorWithLabel } from "@cairnfield/form-text";
import { Group } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoArrowBack, IoArrowForward } from "react-icons/io5";
import controls from "../controls/controls.module.css";
import { FieldError } from "../controls/field-error";
import { FormButton } from "../controls/form-button";
import { addRow } from "../state/answer-actions";
import { useFormHost, useFormSelector } from "../state/form-context";
import {
  findCurrentBlocker,
  getPosition,
  goToNextPage,
  movePage,
  showQuestion,
  showRow,
  validateForm,
} from "../state/navigation";
import { useRepeat } from "../state/use-repeat";
import classes from "./layout.module.css";

function RowButtons({ row: { repeatPath, index } }: { row: RowPosition }): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { rowIds, canAddRow } = useRepeat(repeatPath);
  const nextRowId = rowIds[index + 1];
  return (
    <>
      {(nextRowId !== undefined || canAddRow) && (
        <FormButton
          isLarge
          variant="default"
          flex={1}
          onClick={() => showRow(store, nextRowId ?? addRow(store, repeatPath))}
        >
          {t(nextRowId ? "repeat.nextRow" : "repeat.addAnother")}
        </FormButton>
      )}
      <FormButton isLarge variant="filled" flex={1} onClick={() => showQuestion(store, repeatPath)}>
        {t("common.done")}
      </FormButton>
    </>
  );
}

function PageButtons({ onSubmit }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const { page, pageIndex, pageCount } = useFormSelector(getPosition);
  const blockerPath = useFormSelector(findCurrentBlocker);
  // On a page of several questions Next stays enabled, and brings the note into view.
  const isBlockerPage = blockerPath !== undefined && blockerPath.name === page?.name;
  const isLastPage = pageIndex === pageCount - 1;
  if (pageCount === 0) return null;
  return (
    <>
      {pageIndex > 0 && (
        <FormButton
          isLarge
          variant={isBlockerPage ? "filled" : "default"}
          flex="1 0 auto"
          leftSection={<IoArrowBack size={18} className={controls.directionalIcon} aria-hidden />}
          onClick={() => movePage(store, -1)}
        >
          {t("form.back")}
        </FormButton>
      )}
      {isLastPage ? (
        <FormButton
          isLarge
          variant="filled"
          flex="4 0 auto"
          disabled={isBlockerPage}
          onClick={(event) => {
            // The second click of a double click on Next lands here.
            if (event.detail < 2 && validateForm(store).length === 0) onSubmit();
          }}
        >
          {t("form.submit")}
        </FormButton>
      ) : (
        <FormButton
          isLarge
          variant="filled"
          flex="4 0 auto"
          rightSection={<IoArrowForward size={18} className={controls.directionalIcon} aria-hidden />}
          disabled={isBlockerPage}
          onClick={() => goToNextPage(store)}
        >
          {t("form.next")}
        </FormButton>
      )}
    </>
  );
}

/** After a refused Submit: how many errors remain. One that has no place on a page is spelled out. */
function ErrorSummary(): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const message = useFormSelector((form) => {
    const errors = form.isSubmitAttempted ? listValidationErrors(form.survey, form.formState) : [];
    if (!errors[0]) return undefined;
    const isDisplayed = form.survey.questionsByName.get(errors[0].path.name)?.isDisplayed ?? false;
    return isDisplayed
      ? t("web.errorCount", { count: errors.length })
      : describeErrorWithLabel(form, errors[0]);
  });
  if (message === undefined) return null;
  return (
    <Group justify="space-between" gap="xs" wrap="nowrap" mt={-8}>
      <FieldError>{message}</FieldError>
      <FormButton variant="subtle" color="error" flex="none" onClick={() => validateForm(store)}>
        {t("web.showError")}
      </FormButton>
    </Group>
  );
}

interface FormFooterProps {
  /** Called when Submit finds no error. */
  onSubmit: () => void;
}

/** `children` are the page's buttons, which an open row replaces with its own. */
export function FormFooterFrame({ children }: { children: ReactNode }): ReactNode {
  const openRow = useFormSelector((form) => getPosition(form).openRow);
  const isCapturing = useFormSelector((form) => form.pendingCaptureCount > 0);
  return (
    <fieldset className={classes.footer} disabled={isCapturing}>
      <ErrorSummary />
      <Group gap="xs" wrap="nowrap">
        {openRow ? <RowButtons row={openRow} /> : children}
      </Group>
    </fieldset>
  );
}

export function FormFooter({ onSubmit }: FormFooterProps): ReactNode {
  return (
    <FormFooterFrame>
      <PageButtons onSubmit={onSubmit} />
    </FormFooterFrame>
  );
}
