import {
  listPages,
  listRowAncestry,
  listValidationErrors,
  setFormContext,
  type FormPage,
  type QuestionPath,
  type RowPosition,
  type ValidationError,
} from "@cairnfield/form-engine";
import { findPageBlocker } from "@cairnfield/form-text";
import { createFormContext, type FormSession, type FormStore } from "./form-store";

interface FormPosition {
  /** Undefined when no question is visible. */
  page: FormPage | undefined;
  pageIndex: number;
  pageCount: number;
  openRow: RowPosition | undefined;
}

function listSessionPages({ survey, formState, isSinglePage }: FormSession): readonly FormPage[] {
  const pages = listPages(survey, formState);
  return isSinglePage ? [{ name: "", questionPaths: pages.flatMap((page) => page.questionPaths) }] : pages;
}

export function getPosition(session: FormSession): FormPosition {
  const { survey, formState, pageName, openRowId } = session;
  const pages = listSessionPages(session);
  const pageIndex = Math.max(
    pages.findIndex((page) => page.name === pageName),
    0,
  );
  const openRow = listRowAncestry(survey, formState, openRowId).at(-1);
  return { page: pages[pageIndex], pageIndex, pageCount: pages.length, openRow };
}

export function movePage(store: FormStore, offset: 1 | -1): void {
  const session = store.getState();
  const page = listSessionPages(session)[getPosition(session).pageIndex + offset];
  if (page)
    store.setState({ pageName: page.name, openRowId: undefined, scrollRequest: { movesFocus: true } });
}

/** The blocking note that keeps Next from leaving the current page. */
export function findCurrentBlocker(session: FormSession): QuestionPath | undefined {
  const { page } = getPosition(session);
  return page && findPageBlocker(session, page);
}

/** Turns the page, or else shows the blocking note that prevents it. */
export function goToNextPage(store: FormStore): void {
  const blockerPath = findCurrentBlocker(store.getState());
  if (blockerPath) showQuestion(store, blockerPath);
  else movePage(store, 1);
}

export function showRow(store: FormStore, rowId: string): void {
  store.setState({ openRowId: rowId, scrollRequest: { movesFocus: true } });
}

/** Opens the page or row that holds the question. Does nothing when the question is not displayed. */
export function showQuestion(
  store: FormStore,
  path: QuestionPath,
  { movesFocus } = { movesFocus: true },
): void {
  const { survey, formState } = store.getState();
  const [outermostRow] = listRowAncestry(survey, formState, path.rowId);
  const topLevelName = (outermostRow?.repeatPath ?? path).name;
  const page = listPages(survey, formState).find(({ questionPaths }) =>
    questionPaths.some(({ name }) => name === topLevelName),
  );
  if (!page) return;
  store.setState({
    pageName: page.name,
    openRowId: path.rowId,
    scrollRequest: { questionName: path.name, movesFocus },
  });
}

/** Evaluates the form at the current time, and shows its first error if it has one. */
export function validateForm(store: FormStore): ValidationError[] {
  const { survey, formState: staleState, submittedAt } = store.getState();
  const formState = setFormContext(survey, staleState, {
    ...staleState.context,
    ...createFormContext(submittedAt),
  });
  const errors = listValidationErrors(survey, formState);
  store.setState({ formState, isSubmitAttempted: errors.length > 0 });
  if (errors[0]) showQuestion(store, errors[0].path);
  return errors;
}
