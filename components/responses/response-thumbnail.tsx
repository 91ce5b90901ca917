import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { radius, size } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";

export function ResponseThumbnail({ fileName }: { fileName: string | null }): ReactNode {
  const { files } = useDeviceServices();
  const uri = fileName === null ? undefined : files.findFileUri(fileName);
  if (uri === undefined) return <IconTile icon="document-text-outline" size={size.control} />;
  // The disk cache would keep a copy of the photo after its response is deleted.
  return <Image source={uri} alt="" cachePolicy="memory" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: size.control, height: size.control, borderRadius: radius.control },
});
