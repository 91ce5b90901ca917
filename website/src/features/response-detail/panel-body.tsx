import { getScalarText } from "@cairnfield/form-text";
import { useMemo, useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { findDefaultColorQuestion, getChoiceColor } from "~/features/responses/choice-colors";
import { AnswerDisplayContext } from "./answers/answer-display";
import { listAnswerEntries, listPhotoEntries, type FileEntry } from "./answers/answer-entries";
import { AnswerList } from "./answers/answer-list";
import { FileAnswer } from "./answers/file-answer";
import { HistoryTimeline } from "./history-timeline";
import { PhotoViewer } from "./photo-viewer";
import classes from "./response-panel.module.css";
import type { ResponseRecord } from "./response-record";

export function PanelBody({ record, dataset }: { record: ResponseRecord; dataset: Dataset }): ReactNode {
  const [openPhoto, setOpenPhoto] = useState<FileEntry>();
  const entries = useMemo(() => listAnswerEntries(record), [record]);
  const photos = listPhotoEntries(entries);
  const coverPhoto = photos.find((photo) => entries.includes(photo));
  const colorQuestion = findDefaultColorQuestion(dataset.tables[0]?.questions ?? []);
  const coloredAnswer = colorQuestion && {
    name: colorQuestion.name,
    color: getChoiceColor(colorQuestion, getScalarText(record.response.answers[colorQuestion.name])),
  };

  return (
    <div className={classes.body} role="group" aria-label="Answers and history" tabIndex={0}>
      <AnswerDisplayContext
        value={{ t: record.t, medium: "screen", onOpenPhoto: setOpenPhoto, coloredAnswer }}
      >
        <div className={classes.section}>
          {coverPhoto && <FileAnswer entry={coverPhoto} isCover />}
          <h3 className={classes.sectionTitle}>Answers</h3>
          <AnswerList entries={entries.filter((entry) => entry !== coverPhoto)} />
        </div>
      </AnswerDisplayContext>
      <div className={classes.section}>
        <h3 className={classes.sectionTitle}>History</h3>
        <HistoryTimeline record={record} />
      </div>
      <PhotoViewer photos={photos} openPhoto={openPhoto} onChange={setOpenPhoto} />
    </div>
  );
}
