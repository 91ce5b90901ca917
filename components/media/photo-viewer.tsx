import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { FullScreenModal } from "@/components/ui/full-screen-modal";
import { darkColorScheme } from "@/constants/color-schemes";
import { ThemeContext } from "@/contexts/theme-context";

interface PhotoViewerProps {
  title: string;
  uri: string;
  onClose: () => void;
}

/** The whole photo, with pinch and double-tap zoom. */
export function PhotoViewer({ title, uri, onClose }: PhotoViewerProps): ReactNode {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  return (
    <ThemeContext value={darkColorScheme}>
      <FullScreenModal title={title} onClose={onClose}>
        <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
          <ResumableZoom>
            <Image
              source={uri}
              alt={title}
              accessible
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={{ width, height }}
            />
          </ResumableZoom>
        </View>
      </FullScreenModal>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
