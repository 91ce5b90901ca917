import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PermissionNotice } from "@/components/media/permission-notice";
import { Button } from "@/components/ui/button";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import { capturePhoto } from "@/store/capture-thunks";
import { AttachmentInput } from "./attachment-input";
import type { QuestionInputProps } from "./question-input-props";

export function PhotoQuestion(props: QuestionInputProps): ReactNode {
  const { path, value, isReadOnly } = props;
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const camera = usePermission("camera");
  const { startCapture, ...attachment } = useAttachment("photo", path, value);

  function takePhoto(): void {
    camera.runWithPermission(() => startCapture(capturePhoto(survey, path, "camera")));
  }

  return (
    <>
      <AttachmentInput {...props} {...attachment} kind="photo" onCapture={takePhoto} />
      {camera.isDenied && !isReadOnly && <PermissionNotice questionType="photo" />}
      {value === undefined && !isReadOnly && (
        <Button
          label={t("media.photo.choose")}
          icon="images-outline"
          variant="tonal"
          isCompact
          isDisabled={attachment.isCapturing}
          onPress={() => startCapture(capturePhoto(survey, path, "gallery"))}
        />
      )}
    </>
  );
}
