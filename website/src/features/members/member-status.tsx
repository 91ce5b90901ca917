import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { IoBan, IoCheckmarkCircle, IoTime } from "react-icons/io5";
import type { Member } from "~/api/members";
import { Pill } from "~/components/pill";
import type { Tone } from "~/theme/theme";

const APPEARANCES: Record<Member["status"], { label: string; tone: Tone; icon: IconType }> = {
  active: { label: "Active", tone: "success", icon: IoCheckmarkCircle },
  invited: { label: "Invited", tone: "info", icon: IoTime },
  deactivated: { label: "Deactivated", tone: "neutral", icon: IoBan },
};

export function MemberStatus({ status }: { status: Member["status"] }): ReactNode {
  const { label, tone, icon } = APPEARANCES[status];
  return (
    <Pill tone={tone} icon={icon}>
      {label}
    </Pill>
  );
}
