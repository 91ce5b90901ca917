import { Tooltip } from "@mantine/core";
import type { ReactNode } from "react";
import { formatCount } from "~/text/quantities";
import classes from "./charts.module.css";
import { formatCompactCount } from "./number-text";
import type { HistogramBin } from "./summary-text";

// How many characters fit side by side in the narrowest card.
const ROW_CHARACTER_COUNT = 32;

interface HistogramProps {
  bins: HistogramBin[];
  /** Whether a tick marks the left edge of its bar, rather than naming the bar. */
  hasEdgeTicks: boolean;
}

/** How many neighbouring bins the longest of `texts`, with a gap, is as wide as. */
function countSpannedBins(texts: string[], gapLength: number): number {
  const textLength = Math.max(...texts.map(({ length }) => length));
  return Math.ceil(((textLength + gapLength) * texts.length) / ROW_CHARACTER_COUNT);
}

export function Histogram({ bins, hasEdgeTicks }: HistogramProps): ReactNode {
  const maxCount = Math.max(...bins.map(({ count }) => count));
  const tickInterval = countSpannedBins(
    bins.map(({ tick }) => tick),
    1,
  );
  const showsEveryCount =
    countSpannedBins(
      bins.map(({ count }) => formatCompactCount(count)),
      0,
    ) === 1;
  const topIndex = bins.findIndex(({ count }) => count === maxCount);
  return (
    <ol className={classes.histogram} data-has-edge-ticks={hasEdgeTicks || undefined}>
      {bins.map(({ label, tick, count }, index) => {
        const description = `${label}: ${formatCount(count, "answer")}`;
        const isTop = index === topIndex;
        return (
          <Tooltip key={index} label={description} openDelay={0}>
            <li aria-label={description}>
              <span
                className={classes.column}
                style={{ height: `${(100 * count) / maxCount}%` }}
                data-is-hidden={count === 0 || undefined}
                data-is-top={isTop || undefined}
                aria-hidden
              >
                {count > 0 && (showsEveryCount || isTop) && <b>{formatCompactCount(count)}</b>}
              </span>
              {index % tickInterval === 0 && (
                <span className={classes.tick} aria-hidden>
                  {tick}
                </span>
              )}
            </li>
          </Tooltip>
        );
      })}
    </ol>
  );
}
