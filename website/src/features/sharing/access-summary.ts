import type { IconType } from "react-icons";
import {
  IoBusinessOutline,
  IoEyeOffOutline,
  IoGlobeOutline,
  IoPeopleOutline,
  IoPersonOutline,
} from "react-icons/io5";
import type { SurveyOverview } from "~/api/surveys";
import { formatCount } from "~/text/quantities";

export interface AccessSummary {
  kind: "public" | "organization" | "selected" | "none";
  icon: IconType;
  title: string;
  detail: string;
}

/** The widest audience that a survey has. */
export function summarizeAccess({ access, sharing }: SurveyOverview): AccessSummary {
  const { isOrganizationWide, groupCount, userCount, memberCount } = sharing;
  const members = formatCount(memberCount, "member");
  if (access === "public")
    return { kind: "public", icon: IoGlobeOutline, title: "Public", detail: "Anyone with the link" };
  if (isOrganizationWide)
    return { kind: "organization", icon: IoBusinessOutline, title: "Organization", detail: members };
  if (groupCount > 0)
    return {
      kind: "selected",
      icon: IoPeopleOutline,
      title: formatCount(groupCount, "group"),
      detail: members,
    };
  if (userCount > 0)
    return { kind: "selected", icon: IoPersonOutline, title: members, detail: "Shared by name" };
  return { kind: "none", icon: IoEyeOffOutline, title: "Not shared", detail: "Administrators only" };
}

export function isSharedWithAnyone(survey: SurveyOverview): boolean {
  return summarizeAccess(survey).kind !== "none";
}
