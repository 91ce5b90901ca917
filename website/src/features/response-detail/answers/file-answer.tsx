import { formatByteCount } from "@cairnfield/form-text";
import { Anchor, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoCameraOutline, IoCloudOfflineOutline, IoExpand } from "react-icons/io5";
import { useAnswerDisplay } from "./answer-display";
import type { FileEntry } from "./answer-entries";
import classes from "./answers.module.css";

const KIND_NAMES = { photo: "Photo", audio: "Recording", signature: "Signature" };

interface FileAnswerProps {
  entry: FileEntry;
  /** Shows a photo across the panel, with its question's label on it. */
  isCover?: boolean;
}

export function FileAnswer({ entry, isCover = false }: FileAnswerProps): ReactNode {
  const display = useAnswerDisplay();
  const { kind, label, file } = entry;
  const [failedUrl, setFailedUrl] = useState<string>();
  const sizeText = formatByteCount(display.t, file.sizeBytes);
  const description = `${KIND_NAMES[kind]} · ${sizeText}`;
  const source = { src: file.url, onError: () => setFailedUrl(file.url) };

  if (file.url === undefined) {
    return (
      <div className={classes.missingFile}>
        <IoCloudOfflineOutline size={18} aria-hidden />
        <div>
          Not arrived yet
          <Text size="xs">{description}</Text>
        </div>
      </div>
    );
  }
  if (failedUrl === file.url) {
    return (
      <span className={classes.remark}>
        This file could not be {kind === "audio" ? "played" : "shown"}.{" "}
        <Anchor href={file.url} download inherit underline="always">
          Download it
        </Anchor>
      </span>
    );
  }
  if (kind === "signature") return <img {...source} className={classes.signature} alt={label} />;
  if (display.medium === "print") {
    return kind === "audio" ? description : <img {...source} className={classes.printedPhoto} alt={label} />;
  }
  if (kind === "audio") {
    return <audio {...source} className={classes.player} controls preload="metadata" aria-label={label} />;
  }
  return (
    <button
      type="button"
      className={classes.photo}
      data-cover={isCover || undefined}
      aria-label={`Enlarge: ${label}`}
      onClick={() => display.onOpenPhoto(entry)}
    >
      <img {...source} alt="" loading="lazy" />
      <span className={classes.enlargeMark}>
        <IoExpand size={16} aria-hidden />
      </span>
      {isCover && (
        <span className={classes.caption}>
          <IoCameraOutline size={14} aria-hidden />
          <bdi>{label}</bdi> · {sizeText}
        </span>
      )}
    </button>
  );
}
