import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Combobox, useCombobox } from "@mantine/core";
import { useEffect, useState, type ReactNode } from "react";
import type { IconType } from "react-icons";
import { InlineButton } from "./field-parts";
import { findQuestionOptions, SearchOptionList } from "./search-options";

interface QuestionPickerButtonProps {
  definition: SurveyDefinition;
  icon: IconType;
  label: string;
  /** Tells apart several buttons with the same `label`. */
  accessibleLabel?: string;
  /** Called only while the list is open. */
  listQuestions: () => Question[];
  emptyMessage: string;
  onPick: (questionName: string) => void;
}

/** A button that opens a searchable list of questions. */
export function QuestionPickerButton(props: QuestionPickerButtonProps): ReactNode {
  const { definition, icon, label, accessibleLabel, listQuestions, emptyMessage, onPick } = props;
  const [search, setSearch] = useState("");
  const combobox = useCombobox({ onDropdownClose: () => setSearch("") });
  const { dropdownOpened, selectFirstOption } = combobox;
  const questions = dropdownOpened ? listQuestions() : [];

  useEffect(() => {
    if (search) selectFirstOption();
  }, [search, selectFirstOption]);

  return (
    <Combobox
      store={combobox}
      width={300}
      position="bottom-end"
      shadow="md"
      keepMounted={false}
      onOptionSubmit={(questionName) => {
        combobox.closeDropdown();
        onPick(questionName);
      }}
    >
      <Combobox.Target withAriaAttributes={false} withKeyboardNavigation={false}>
        <InlineButton
          icon={icon}
          flex="none"
          aria-label={accessibleLabel}
          aria-haspopup="listbox"
          aria-expanded={dropdownOpened}
          onClick={() => {
            combobox.toggleDropdown();
            if (!dropdownOpened) combobox.focusSearchInput();
          }}
        >
          {label}
        </InlineButton>
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Search
          aria-label="Find a question"
          placeholder="Find a question"
          value={search}
          onChange={({ currentTarget }) => setSearch(currentTarget.value)}
          onKeyDown={({ key }) => {
            if (key === "Escape") combobox.focusTarget();
          }}
        />
        <SearchOptionList
          label="Questions"
          options={findQuestionOptions(definition, questions, search)}
          emptyMessage={search ? "No question matches." : emptyMessage}
        />
      </Combobox.Dropdown>
    </Combobox>
  );
}
