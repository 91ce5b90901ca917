import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/color-schemes";
import type { ListedStatus } from "@/lib/services/response-counts";

export const STATUS_APPEARANCE: Record<ListedStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: "info", icon: "create-outline" },
  outbox: { tone: "warning", icon: "cloud-upload-outline" },
  sent: { tone: "success", icon: "checkmark-circle-outline" },
  failed: { tone: "error", icon: "alert-circle-outline" },
};
