import { listSelectedValues, type Choice } from "@cairnfield/form-engine";
import { createSearchIndex, formatAnswer, getChoiceLabel } from "@cairnfield/form-text";
import { Combobox, Group, ScrollArea, useCombobox } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoCheckmark, IoChevronDown, IoClose } from "react-icons/io5";
import { useStore } from "zustand";
import controls from "../controls/controls.module.css";
import { FormButton } from "../controls/form-button";
import { useFormHost, useFormSelector } from "../state/form-context";
import classes from "./choices.module.css";
import type { QuestionInputProps } from "./question-input-props";

const MATCH_BATCH_SIZE = 50;

interface ChoiceSearchProps extends QuestionInputProps {
  choices: readonly Choice[];
  onSelect: (choiceValue: string) => void;
}

/** Renders matches a batch at a time, as the list is scrolled. */
export function ChoiceSearch(props: ChoiceSearchProps): ReactNode {
  const { question, path, value, isReadOnly, ariaProps, validityProps, choices, onSelect } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState<string>();
  const [matchLimit, setMatchLimit] = useState(MATCH_BATCH_SIZE);
  const combobox = useCombobox({
    onDropdownClose: () => {
      setQuery(undefined);
      setMatchLimit(MATCH_BATCH_SIZE);
      combobox.resetSelectedOption();
    },
  });
  const { store } = useFormHost();
  // Labels can refer to answers, so an open list follows every change. A closed one builds no index.
  const openSession = useStore(store, (session) => (combobox.dropdownOpened ? session : undefined));
  const findMatches = useMemo(
    () => openSession && createSearchIndex(choices, (choice) => getChoiceLabel(openSession, path, choice)),
    [choices, openSession, path],
  );
  const matches = findMatches?.(query ?? "", matchLimit) ?? [];
  const isMultiple = question.type === "select_multiple";
  const selectedValues = listSelectedValues(value);
  const answerText = useFormSelector((form) => (isMultiple ? "" : formatAnswer(form, path)));

  function submitOption(choiceValue: string): void {
    onSelect(choiceValue);
    if (!isMultiple) combobox.closeDropdown();
  }

  function changeQuery(text: string): void {
    setQuery(text);
    combobox.openDropdown();
    combobox.resetSelectedOption();
  }

  function renderSelectedValue(choiceValue: string): ReactNode {
    const choice = choices.find((candidate) => candidate.value === choiceValue);
    const label = choice ? getChoiceLabel(store.getState(), path, choice) : choiceValue;
    return (
      <FormButton
        key={choiceValue}
        radius="xl"
        aria-label={t("web.removeChoice", { label })}
        rightSection={<IoClose size={18} aria-hidden />}
        disabled={isReadOnly}
        onClick={() => onSelect(choiceValue)}
      >
        {label}
      </FormButton>
    );
  }

  return (
    <>
      <Combobox
        store={combobox}
        withinPortal={false}
        shadow="md"
        readOnly={isReadOnly}
        onOptionSubmit={submitOption}
      >
        <div className={controls.fieldFrame}>
          <Combobox.Target withExpandedAttribute>
            <input
              {...ariaProps}
              {...validityProps}
              role="combobox"
              className={controls.field}
              placeholder={t(isMultiple ? "form.selectMultiplePlaceholder" : "form.selectOnePlaceholder")}
              readOnly={isReadOnly}
              value={query ?? answerText}
              onChange={(event) => changeQuery(event.target.value)}
              onFocus={(event) => event.target.select()}
              onClick={() => !isReadOnly && combobox.openDropdown()}
              onBlur={() => combobox.closeDropdown()}
            />
          </Combobox.Target>
          <span className={controls.fieldAction} style={{ pointerEvents: "none" }}>
            <IoChevronDown size={20} aria-hidden />
          </span>
        </div>
        <Combobox.Dropdown>
          <ScrollArea.Autosize
            mah={264}
            type="auto"
            viewportProps={{ tabIndex: 0 }}
            onBottomReached={() => setMatchLimit(matchLimit + MATCH_BATCH_SIZE)}
          >
            <Combobox.Options
              aria-labelledby={ariaProps["aria-labelledby"]}
              aria-multiselectable={isMultiple}
            >
              {matches.map((choice) => (
                <Combobox.Option
                  key={choice.value}
                  value={choice.value}
                  className={classes.option}
                  aria-checked={selectedValues.includes(choice.value)}
                >
                  <bdi>{getChoiceLabel(store.getState(), path, choice)}</bdi>
                  {selectedValues.includes(choice.value) && <IoCheckmark size={20} aria-hidden />}
                </Combobox.Option>
              ))}
            </Combobox.Options>
          </ScrollArea.Autosize>
          {matches.length === 0 && (
            <Combobox.Empty role="status">{t("common.noMatches.title")}</Combobox.Empty>
          )}
        </Combobox.Dropdown>
      </Combobox>
      {isMultiple && selectedValues.length > 0 && (
        <Group gap="xs">{selectedValues.map(renderSelectedValue)}</Group>
      )}
    </>
  );
}
