import { useEffect, useRef, type ReactNode } from "react";
import { createSearchParams, NavLink, useSearchParams } from "react-router";
import { FILTER_PARAMETER } from "~/features/response-filters/filter-parameter";
import { formatNumber } from "~/text/quantities";
import classes from "./survey-header.module.css";
import { useSurvey } from "./survey-layout";

const TABS = [
  { path: "overview", label: "Overview", keepsFilter: true },
  { path: "design", label: "Design" },
  { path: "responses", label: "Responses", keepsFilter: true, hasCount: true },
  { path: "reports", label: "Reports", keepsFilter: true },
  { path: "share", label: "Share" },
  { path: "integrations", label: "Integrations" },
  { path: "settings", label: "Settings" },
];

export function SurveyTabLinks(): ReactNode {
  const { id, responseCount } = useSurvey();
  const [searchParams] = useSearchParams();
  const filterSearch = createSearchParams({ [FILTER_PARAMETER]: searchParams.getAll(FILTER_PARAMETER) });
  const navRef = useRef<HTMLElement>(null);

  // Each tab mounts its own header, which in a narrow window starts scrolled to the first link.
  useEffect(() => {
    navRef.current?.querySelector("[aria-current]")?.scrollIntoView({ block: "nearest", inline: "center" });
  }, []);

  return (
    <nav ref={navRef} className={classes.tabs} aria-label="Survey">
      {TABS.map(({ path, label, keepsFilter, hasCount }) => (
        <NavLink
          key={path}
          to={{ pathname: `/surveys/${id}/${path}`, search: keepsFilter ? filterSearch.toString() : "" }}
        >
          {label}{" "}
          {hasCount && responseCount > 0 && (
            <span className={classes.count}>{formatNumber(responseCount)}</span>
          )}
        </NavLink>
      ))}
    </nav>
  );
}
