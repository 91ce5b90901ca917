import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/color-schemes";
import type { ListedStatus } from "@/lib/services/response-counts";

export const STATUS_APPEARANCE: Record<ListedStatus, { tone: Tone; icon: IconName; mapIcon: IconName }> = {
  draft: { tone: "info", icon: "create-outline", mapIcon: "create" },
  outbox: { tone: "warning", icon: "cloud-upload-outline", mapIcon: "cloud-upload" },
  sent: { tone: "success", icon: "checkmark-circle-outline", mapIcon: "checkmark" },
  failed: { tone: "error", icon: "alert-circle-outline", mapIcon: "alert" },
};
