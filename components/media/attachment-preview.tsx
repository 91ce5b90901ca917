import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { darkColorScheme, lightColorScheme } from "@/constants/color-schemes";
import { spacing } from "@/constants/design-tokens";
import type { AttachmentFile } from "@/hooks/use-attachment";
import { PhotoViewer } from "./photo-viewer";
import { PlaybackBar } from "./playback-bar";

interface AttachmentPreviewProps {
  file: AttachmentFile;
  label: string;
}

function PhotoPreview({ file: { uri }, label }: AttachmentPreviewProps): ReactNode {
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

export function AttachmentPreview({ file, label }: AttachmentPreviewProps): ReactNode {
  switch (file.kind) {
    case "photo":
      return <PhotoPreview file={file} label={label} />;
    case "audio":
      return <PlaybackBar key={file.id} uri={file.uri} recordedDurationMs={file.durationMs} />;
    case "signature":
      return (
        <Image
          source={file.uri}
          alt={label}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.signature}
        />
      );
  }
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3 },
  pressed: { opacity: 0.85 },
  expandMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
  signature: { height: 144, backgroundColor: lightColorScheme.background },
});
