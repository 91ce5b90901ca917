import { getLanguageAbbreviation, getSurveyLanguageName } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoChevronDown, IoLanguage } from "react-icons/io5";
import { useFormHost, useFormSelector } from "../state/form-context";
import classes from "./layout.module.css";

/** A pill over the browser's own select. `isCompact` shows the language's code instead of its name. */
export function LanguageSwitch({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useFormHost();
  const languages = useFormSelector(({ survey }) => survey.definition.languages);
  const language = useFormSelector((form) => form.language);
  if (languages.length < 2) return null;
  return (
    <div className={classes.languageSwitch}>
      <IoLanguage size={16} aria-hidden />
      <span aria-hidden>
        {isCompact ? getLanguageAbbreviation(language) : getSurveyLanguageName(t, languages, language)}
      </span>
      {!isCompact && <IoChevronDown size={14} aria-hidden />}
      <select
        aria-label={t("form.language")}
        value={language}
        onChange={(event) => store.setState({ language: event.target.value })}
      >
        {languages.map((option) => (
          <option key={option} value={option}>
            {getSurveyLanguageName(t, languages, option)}
          </option>
        ))}
      </select>
    </div>
  );
}
