import { listRowAncestry, type FormPage, type QuestionPath, type RowPosition } from "@cairnfield/form-engine";
import { findPageBlocker } from "@cairnfield/form-text";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { goToQuestion } from "@/store/answer-thunks";
import { positionChanged, selectWorkingResponse } from "@/store/form-slice";
import { useFormPages } from "./use-form-pages";
import { useFormSelector } from "./use-form-selector";
import { useAppDispatch, useAppSelector } from "./use-store";

export interface FormNavigation {
  /** Undefined when no question is visible. */
  page: FormPage | undefined;
  openRow: RowPosition | undefined;
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  /** The blocking note that keeps Next from leaving the page. */
  blockerPath: QuestionPath | undefined;
  isMovingForward: boolean;
  scrollTargetName: string | undefined;
  clearScrollTarget: () => void;
  goToPreviousPage: () => void;
  goToNextPage: () => void;
  /** Returns false when the question is not displayed anywhere. */
  showQuestion: (path: QuestionPath) => boolean;
  /** Returns to the row's repeat. */
  closeRow: () => void;
}

export function useFormNavigation(): FormNavigation {
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const { pages, pageIndex } = useFormPages();
  const rowId = useAppSelector((state) => selectWorkingResponse(state).rowId ?? undefined);
  const openRow = useFormSelector(({ formState }) => listRowAncestry(survey, formState, rowId).at(-1));
  const [scrollTargetName, setScrollTargetName] = useState<string>();
  // The row or page that the user last went back to.
  const [backTarget, setBackTarget] = useState<string>();
  const page = pages[pageIndex];
  const blockerPath = useFormSelector((form) => page && findPageBlocker(form, page));

  function goToPage(targetIndex: number): void {
    const pageName = pages[targetIndex]?.name;
    if (pageName === undefined) return;
    Keyboard.dismiss();
    setBackTarget(targetIndex < pageIndex ? pageName : undefined);
    setScrollTargetName(undefined);
    dispatch(positionChanged({ pageName, rowId: null }));
  }

  function showQuestion(path: QuestionPath): boolean {
    Keyboard.dismiss();
    setScrollTargetName(path.name);
    return dispatch(goToQuestion(survey, path));
  }

  function closeRow(): void {
    if (!openRow) return;
    setBackTarget(openRow.repeatPath.rowId ?? page?.name);
    showQuestion(openRow.repeatPath);
  }

  return {
    page,
    openRow,
    hasPreviousPage: pageIndex > 0,
    hasNextPage: pageIndex < pages.length - 1,
    blockerPath,
    isMovingForward: backTarget !== (openRow?.rowId ?? page?.name),
    scrollTargetName,
    clearScrollTarget: () => setScrollTargetName(undefined),
    goToPreviousPage: () => goToPage(pageIndex - 1),
    goToNextPage: () => goToPage(pageIndex + 1),
    showQuestion,
    closeRow,
  };
}
