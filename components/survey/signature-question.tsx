import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { SignatureModal } from "@/components/media/signature-modal";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { saveSignature } from "@/store/capture-thunks";
import { AttachmentInput } from "./attachment-input";
import type { QuestionInputProps } from "./question-input-props";

export function SignatureQuestion(props: QuestionInputProps): ReactNode {
  const { path, label, value } = props;
  const survey = useCompiledSurvey();
  const { startCapture, ...attachment } = useAttachment("signature", path, value);
  const [isPadOpen, setIsPadOpen] = useState(false);

  function openPad(): void {
    Keyboard.dismiss();
    setIsPadOpen(true);
  }

  return (
    <>
      <AttachmentInput {...props} {...attachment} kind="signature" onCapture={openPad} />
      {isPadOpen && (
        <SignatureModal
          title={label}
          onSign={(signature) => startCapture(saveSignature(survey, path, signature))}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
