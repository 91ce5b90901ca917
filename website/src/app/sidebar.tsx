import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoBusinessOutline, IoClipboardOutline, IoMapOutline, IoPeopleOutline } from "react-icons/io5";
import { Link, NavLink } from "react-router";
import { surveyListQuery } from "~/api/surveys";
import { Brand } from "~/components/brand";
import { AccountMenu } from "~/features/auth/account-menu";
import { useCurrentUser } from "~/features/auth/session-gate";
import { SurveyIcon } from "~/features/survey/survey-appearance";
import classes from "./sidebar.module.css";

const RECENT_SURVEY_COUNT = 5;
const SECTIONS = [
  { path: "/surveys", label: "Surveys", icon: IoClipboardOutline },
  { path: "/web-maps", label: "Web maps", icon: IoMapOutline },
  { path: "/members", label: "Members", icon: IoPeopleOutline },
  { path: "/organization", label: "Organization", icon: IoBusinessOutline },
];

interface SidebarProps {
  onNavigate?: () => void;
}

function AdminLinks({ onNavigate }: SidebarProps): ReactNode {
  const { data: surveys = [] } = useQuery({ ...surveyListQuery, meta: { isBackground: true } });
  const recentSurveys = surveys
    .filter(({ deletedAt }) => deletedAt === null)
    .toSorted((first, second) => second.updatedAt.localeCompare(first.updatedAt))
    .slice(0, RECENT_SURVEY_COUNT);

  return (
    <>
      {SECTIONS.map(({ path, label, icon: Icon }) => (
        <NavLink key={path} to={path} className={classes.section} onClick={onNavigate}>
          <Icon size={18} aria-hidden />
          {label}
        </NavLink>
      ))}
      {recentSurveys.length > 0 && <p className={classes.heading}>Recent</p>}
      {recentSurveys.map((survey) => (
        <NavLink key={survey.id} to={`/surveys/${survey.id}`} className={classes.survey} onClick={onNavigate}>
          <SurveyIcon survey={survey} />
          <span>{survey.title}</span>
        </NavLink>
      ))}
    </>
  );
}

export function Sidebar({ onNavigate }: SidebarProps): ReactNode {
  const user = useCurrentUser();
  return (
    <nav className={classes.sidebar} aria-label="Main">
      <Link to="/" className={classes.brand} onClick={onNavigate}>
        <Brand />
      </Link>
      <p className={classes.heading}>{user.orgName}</p>
      {user.role === "admin" && <AdminLinks onNavigate={onNavigate} />}
      <div className={classes.account}>
        <AccountMenu onNavigate={onNavigate} />
      </div>
    </nav>
  );
}
