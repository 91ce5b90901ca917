import { resolveText, getQuestion, type QuestionPath, type TextSegment } from "@cairnfield/form-engine";
import type { FormView } from "@cairnfield/form-text";
import isEqual from "fast-deep-equal";
import { createContext, use, useMemo, useRef, type ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Schemas } from "~/api/client";
import { createFormI18n } from "../form-i18n";
import type { FormSession, FormStore } from "./form-store";

/** What the public page and the designer's preview each give the renderer. */
export interface FormHost {
  store: FormStore;
  /** Undefined while it loads. */
  surveyMap: Schemas["SurveyMap"] | undefined;
  /** Present on the public page, where it authorizes tile and address requests. */
  publicCode?: string;
}

const FormHostContext = createContext<FormHost | undefined>(undefined);

export function FormProvider({
  store,
  surveyMap,
  publicCode,
  children,
}: FormHost & { children: ReactNode }): ReactNode {
  const host = useMemo(() => ({ store, surveyMap, publicCode }), [store, surveyMap, publicCode]);
  const language = useStore(store, (session) => session.language);
  const i18n = useMemo(() => createFormI18n(language), [language]);
  return (
    <FormHostContext value={host}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </FormHostContext>
  );
}

export function useFormHost(): FormHost {
  const host = use(FormHostContext);
  if (!host) throw new Error("useFormHost was called outside a FormProvider");
  return host;
}

/** Derives a value from the open form. The caller re-renders only when the value's content changes. */
export function useFormSelector<Value>(selectValue: (form: FormSession & FormView) => Value): Value {
  const { t } = useTranslation();
  const lastSelection = useRef<{ value: Value }>(undefined);
  return useStore(useFormHost().store, (session) => {
    const value = selectValue({ ...session, t });
    if (!lastSelection.current || !isEqual(lastSelection.current.value, value))
      lastSelection.current = { value };
    return lastSelection.current.value;
  });
}

export function useQuestionTexts(path: QuestionPath): { label: TextSegment[]; hint: TextSegment[] } {
  return useFormSelector(({ survey, formState, language }) => {
    const { labels, hints } = getQuestion(survey, path.name);
    return {
      label: resolveText(survey, formState, path, labels, language),
      hint: resolveText(survey, formState, path, hints, language),
    };
  });
}
