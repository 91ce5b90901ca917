import { Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { IoCreateOutline } from "react-icons/io5";
import type { QuestionInputProps } from "../questions/question-input-props";
import { CapturedCard, CaptureTarget } from "./media-cards";
import classes from "./media.module.css";
import { SignatureEditor } from "./signature-editor";
import { useAttachment } from "./use-attachment";

export function SignatureQuestion(props: QuestionInputProps): ReactNode {
  const { label, isReadOnly, ariaProps } = props;
  const { attachment, sourceRef, setAttachment } = useAttachment(props);
  const [isSigning, { open, close }] = useDisclosure();
  const captureProps = { icon: IoCreateOutline, isReadOnly, onCapture: open };
  return (
    <Stack gap={8} role="group" {...ariaProps}>
      {isSigning && <SignatureEditor onChange={setAttachment} onClose={close} />}
      {!isSigning && attachment && (
        <CapturedCard
          {...captureProps}
          kind="signature"
          file={attachment}
          onDelete={() => setAttachment(undefined)}
        >
          <img ref={sourceRef} className={classes.signature} alt={label} />
        </CapturedCard>
      )}
      {!isSigning && !attachment && <CaptureTarget {...captureProps} kind="signature" />}
    </Stack>
  );
}
