import { Button } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { Notice } from "~/components/notice";
import { useSurvey } from "~/features/survey/survey-layout";
import { SurveyTab } from "~/features/survey/survey-tab";
import { MemberSharingPanel } from "./member-sharing-panel";
import { PhonePreview } from "./phone-preview";
import { PublicAccessPanel } from "./public-access-panel";
import classes from "./sharing.module.css";

export function SharePage(): ReactNode {
  const { id, version, isClosed } = useSurvey();
  const isWideWindow = useMediaQuery("(width >= 80em)", undefined, { getInitialValueInEffect: false });
  const designButton = (
    <Button component={Link} to={`/surveys/${id}/design`} variant="default">
      Go to Design
    </Button>
  );
  return (
    <div className={classes.page}>
      <div className={classes.settings}>
        <SurveyTab>
          {version === null && (
            <Notice tone="info" title="Not published yet" action={designButton}>
              You can choose who gets it now. They see it once you publish.
            </Notice>
          )}
          {isClosed && (
            <Notice tone="warning" title="This survey is closed">
              Nobody can start a response until you reopen it under Settings.
            </Notice>
          )}
          <MemberSharingPanel />
          <PublicAccessPanel />
        </SurveyTab>
      </div>
      {isWideWindow && version !== null && (
        <div className={classes.preview}>
          <PhonePreview version={version} />
        </div>
      )}
    </div>
  );
}
