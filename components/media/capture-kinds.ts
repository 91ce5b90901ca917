import type { AttachmentKind } from "@cairnfield/form-engine";
import type { IconName } from "@/components/ui/icon";

export type CaptureKind = AttachmentKind | "barcode" | "location";

export const CAPTURE_ICONS: Record<CaptureKind, IconName> = {
  photo: "camera-outline",
  audio: "mic-outline",
  signature: "create-outline",
  barcode: "barcode-outline",
  location: "locate-outline",
};
