import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { CaptureTarget } from "@/components/media/capture-target";
import { CapturedCard } from "@/components/media/captured-card";
import { MissingFileNotice } from "@/components/media/missing-file-notice";
import { PermissionNotice } from "@/components/media/permission-notice";
import { PhotoViewer } from "@/components/media/photo-viewer";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { darkColorScheme } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAttachment } from "@/hooks/use-attachment";
import { usePermission } from "@/hooks/use-permission";
import { formatByteCount } from "@/lib/i18n/quantity-text";
import { capturePhoto } from "@/store/capture-thunks";
import type { QuestionInputProps } from "./question-input-props";

function PhotoPreview({ label, uri }: { label: string; uri: string }): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t("media.photo.view")}: ${label}`}
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Image source={uri} alt="" cachePolicy="memory" style={styles.photo} />
        <View style={styles.expandMark}>
          <IconTile
            icon="expand"
            size={36}
            isRound
            color={darkColorScheme.text}
            backgroundColor={darkColorScheme.shadow}
          />
        </View>
      </Pressable>
      {isViewerOpen && <PhotoViewer title={label} uri={uri} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

export function PhotoQuestion({
  path,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const survey = useCompiledSurvey();
  const camera = usePermission("camera");
  const { file, isCapturing, startCapture } = useAttachment("photo", path, value);

  function takePhoto(): void {
    camera.runWithPermission(() => startCapture(capturePhoto(survey, path, "camera")));
  }

  if (value !== undefined && !file) return <MissingFileNotice onClear={() => onChange(undefined)} />;

  return (
    <View style={styles.question}>
      {file ? (
        <CapturedCard
          kind="photo"
          questionLabel={label}
          detail={formatByteCount(t, file.sizeBytes)}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onReplace={takePhoto}
          onDelete={() => onChange(undefined)}
        >
          <PhotoPreview label={label} uri={file.uri} />
        </CapturedCard>
      ) : (
        <CaptureTarget
          icon="camera-outline"
          actionLabel={t("media.photo.capture")}
          questionLabel={label}
          hasError={hasError}
          isReadOnly={isReadOnly}
          isBusy={isCapturing}
          onPress={takePhoto}
        />
      )}
      {camera.isDenied && !isReadOnly && <PermissionNotice questionType="photo" />}
      {!file && !isReadOnly && (
        <Button
          label={t("media.photo.choose")}
          icon="images-outline"
          variant="tonal"
          isCompact
          isDisabled={isCapturing}
          onPress={() => startCapture(capturePhoto(survey, path, "gallery"))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  photo: { width: "100%", aspectRatio: 4 / 3 },
  pressed: { opacity: 0.85 },
  expandMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
