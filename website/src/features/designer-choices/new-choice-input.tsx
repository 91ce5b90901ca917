import { TextInput } from "@mantine/core";
import { useState, type ReactNode, type Ref } from "react";
import classes from "./choices.module.css";

interface NewChoiceInputProps {
  ref: Ref<HTMLInputElement>;
  placeholder: string;
  onAdd: (label: string) => void;
  onPasteLines: (text: string) => void;
}

/** Adds its text as a choice on Enter, or when the focus leaves, so the list never gains a blank choice. */
export function NewChoiceInput({ ref, placeholder, onAdd, onPasteLines }: NewChoiceInputProps): ReactNode {
  const [text, setText] = useState("");

  function commitText(): void {
    setText("");
    if (text.trim() !== "") onAdd(text.trim());
  }

  return (
    <TextInput
      ref={ref}
      mt={3}
      ml={30}
      mr={34}
      classNames={{ input: classes.newChoice }}
      wrapperProps={{ "data-native-undo": text === "" ? undefined : true }}
      aria-label="New choice"
      autoComplete="off"
      dir="auto"
      placeholder={placeholder}
      value={text}
      onChange={({ currentTarget }) => setText(currentTarget.value)}
      onBlur={() => {
        // Switching to another window also blurs, in the middle of a word.
        if (document.hasFocus()) commitText();
      }}
      onKeyDown={({ key, nativeEvent }) => {
        if (key === "Enter" && !nativeEvent.isComposing) commitText();
      }}
      onPaste={(event) => {
        const pastedText = event.clipboardData.getData("text");
        if (!pastedText.trim().includes("\n")) return;
        event.preventDefault();
        onPasteLines(pastedText);
      }}
    />
  );
}
