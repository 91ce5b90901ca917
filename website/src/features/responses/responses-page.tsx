import type { ReactNode } from "react";
import { DatasetGate } from "~/features/survey/dataset-gate";
import { SurveyTab } from "~/features/survey/survey-tab";
import { ResponseBrowser } from "./response-browser";
import classes from "./responses.module.css";

export function ResponsesPage(): ReactNode {
  return (
    <div className={classes.page}>
      <div className={classes.scrollArea}>
        <SurveyTab isWide>
          <DatasetGate>
            {(dataset) =>
              dataset.tables[0] && <ResponseBrowser dataset={dataset} table={dataset.tables[0]} />
            }
          </DatasetGate>
        </SurveyTab>
      </div>
    </div>
  );
}
