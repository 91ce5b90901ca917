import { useState, type ReactNode } from "react";
import { ShowAllButton } from "~/components/show-all-button";
import { formatNumber } from "~/text/quantities";
import classes from "./xlsform.module.css";

const INITIAL_NAME_COUNT = 20;

/** Question names as chips. A long list starts shortened. */
export function NameList({ label, names }: { label: string; names: string[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <div>
      <ul className={classes.names} aria-label={label}>
        {(isExpanded ? names : names.slice(0, INITIAL_NAME_COUNT)).map((name, index) => (
          <li key={index} dir="auto">
            {name}
          </li>
        ))}
      </ul>
      {names.length > INITIAL_NAME_COUNT && (
        <ShowAllButton
          size="compact-sm"
          mt={4}
          countText={formatNumber(names.length)}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </div>
  );
}
