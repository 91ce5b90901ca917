import {
  createFormState,
  type Answers,
  type CompiledSurvey,
  type FormContext,
  type FormState,
} from "@cairnfield/form-engine";
import { formatRFC3339 } from "date-fns";
import { createStore, type StoreApi } from "zustand";

export interface Attachment {
  id: string;
  /** Not a Blob, which Safari cannot store in a private window. */
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

/** A file of a response that is being edited. Its bytes stay on the server. */
export interface StoredFile extends Omit<Attachment, "bytes"> {
  /** Undefined until the server has received it. */
  url: string | undefined;
}

/** Asks the page to scroll to a question, or to its top when `questionName` is absent. */
export interface ScrollRequest {
  questionName?: string;
  movesFocus: boolean;
}

/** One response that is being filled in. */
export interface FormSession {
  survey: CompiledSurvey;
  formState: FormState;
  language: string;
  attachments: Record<string, Attachment>;
  storedFiles?: Record<string, StoredFile>;
  /** Shows every top-level question on one page. */
  isSinglePage?: boolean;
  pageName?: string;
  /** The repeat row that is open in place of the page. */
  openRowId?: string;
  scrollRequest?: ScrollRequest;
  /** The question that the designer is editing. */
  markedQuestionName?: string;
  /** The time of the first Submit. An edit keeps it, because the server evaluates the answers at that time. */
  submittedAt?: string;
  isSubmitAttempted: boolean;
  /** The files that are being recorded or processed. The user cannot leave the page until it is 0. */
  pendingCaptureCount: number;
}

export type FormStore = StoreApi<FormSession>;

interface FormStoreOptions extends Partial<
  Pick<FormSession, "attachments" | "storedFiles" | "isSinglePage" | "pageName" | "openRowId" | "submittedAt">
> {
  survey: CompiledSurvey;
  language: string;
  /** Undefined starts a new response with its defaults. */
  answers?: Answers;
  /** What expressions read about the author of a response that is being edited. */
  author?: Omit<FormContext, "now">;
}

export function createFormContext(submittedAt?: string): FormContext {
  return { now: submittedAt ?? formatRFC3339(new Date(), { fractionDigits: 3 }) };
}

export function createFormStore({
  answers,
  author,
  attachments = {},
  ...options
}: FormStoreOptions): FormStore {
  return createStore<FormSession>(() => ({
    ...options,
    attachments,
    formState: createFormState(options.survey, answers, {
      ...author,
      ...createFormContext(options.submittedAt),
    }),
    isSubmitAttempted: false,
    pendingCaptureCount: 0,
  }));
}
