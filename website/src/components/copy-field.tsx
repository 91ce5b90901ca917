import { Button, Group, TextInput } from "@mantine/core";
import { useClipboard } from "@mantine/hooks";
import { useEffect, type ReactNode } from "react";
import { IoCheckmark, IoCopyOutline } from "react-icons/io5";
import { showErrorToast } from "./toasts";

interface CopyProps {
  /** What is copied, such as "Public link". */
  label: string;
  value: string;
}

/** Tells the user if the browser refuses. */
export function useCopying(): { copy: (text: string) => void; isCopied: boolean } {
  const { copy, copied, error } = useClipboard();
  useEffect(() => {
    if (error) showErrorToast("The browser did not allow copying. Select the text and copy it yourself.");
  }, [error]);
  return { copy, isCopied: copied };
}

export function CopyButton({ label, value }: CopyProps): ReactNode {
  const { copy, isCopied } = useCopying();
  const text = isCopied ? "Copied" : "Copy";

  return (
    <Button
      variant="default"
      flex="none"
      aria-label={`${text}: ${label}`}
      leftSection={isCopied ? <IoCheckmark size={16} aria-hidden /> : <IoCopyOutline size={16} aria-hidden />}
      onClick={() => copy(value)}
    >
      {text}
    </Button>
  );
}

export function CopyField({ label, value }: CopyProps): ReactNode {
  return (
    <Group gap="xs" align="flex-end" wrap="nowrap">
      <TextInput label={label} value={value} readOnly flex={1} onFocus={(event) => event.target.select()} />
      <CopyButton label={label} value={value} />
    </Group>
  );
}
