import type { QuestionPath } from "@cairnfield/form-engine";
import { resolveQuestionTexts, type FormView, type QuestionTexts } from "@cairnfield/form-text";
import isEqual from "fast-deep-equal";
import { createContext, use, useMemo, useRef, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import type { Schemas } from "~/api/client";
import { createFormI18n } from "../form-i18n";
import type { FormSession, FormStore } from "./form-store";

/** What the public page, the designer's preview and the response editor each give the renderer. */
export interface FormHost {
  store: FormStore;
  /** Undefined while it loads. */
  surveyMap: Schemas["SurveyMap"] | undefined;
  /** Present on the public page, where it authorizes tile and address requests. */
  publicCode?: string;
}

type FormSnapshot = FormSession & FormView;

interface FormContextValue extends FormHost {
  getSnapshot: (session: FormSession) => FormSnapshot;
}

const FormHostContext = createContext<FormContextValue | undefined>(undefined);

/** Builds one snapshot for each state, which the thousands of selectors on a long page then share. */
function createSnapshotGetter(t: FormView["t"]): FormContextValue["getSnapshot"] {
  const snapshots = new WeakMap<FormSession, FormSnapshot>();
  return (session) => {
    const snapshot = snapshots.get(session) ?? { ...session, t };
    snapshots.set(session, snapshot);
    return snapshot;
  };
}

export function FormProvider({
  store,
  surveyMap,
  publicCode,
  children,
}: FormHost & { children: ReactNode }): ReactNode {
  const language = useStore(store, (session) => session.language);
  const i18n = useMemo(() => createFormI18n(language), [language]);
  const host = useMemo(
    () => ({ store, surveyMap, publicCode, getSnapshot: createSnapshotGetter(i18n.t) }),
    [store, surveyMap, publicCode, i18n],
  );
  return (
    <FormHostContext value={host}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </FormHostContext>
  );
}

export function useFormHost(): FormContextValue {
  const host = use(FormHostContext);
  if (!host) throw new Error("useFormHost was called outside a FormProvider");
  return host;
}

/** Derives a value from the open form. The caller re-renders only when the value's content changes. */
export function useFormSelector<Value>(selectValue: (form: FormSnapshot) => Value): Value {
  const { store, getSnapshot } = useFormHost();
  const lastSelection = useRef<{ value: Value }>(undefined);
  return useStore(store, (session) => {
    const value = selectValue(getSnapshot(session));
    if (!lastSelection.current || !isEqual(lastSelection.current.value, value))
      lastSelection.current = { value };
    return lastSelection.current.value;
  });
}

export function useQuestionTexts(path: QuestionPath): QuestionTexts {
  return useFormSelector((form) => resolveQuestionTexts(form, path));
}
