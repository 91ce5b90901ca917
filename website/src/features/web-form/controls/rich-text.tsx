import type { TextSegment } from "@cairnfield/form-engine";
import { getDirectionMark, getPlainText, type TextDirection } from "@cairnfield/form-text";
import { createContext, use, type ReactNode } from "react";
import classes from "./controls.module.css";

export const DirectionContext = createContext<TextDirection>("ltr");

/** An author's text in its own reading order, which an untranslated label does not share with the form. */
export function RichText({ segments }: { segments: TextSegment[] }): ReactNode {
  const direction = use(DirectionContext);
  return (
    <bdi
      className={classes.richText}
      dir={getDirectionMark(getPlainText(segments), direction) ? "rtl" : "auto"}
    >
      {segments.map(({ text, isBold, isItalic }, index) => {
        const content = isItalic ? <em key={index}>{text}</em> : text;
        return isBold ? <strong key={index}>{content}</strong> : content;
      })}
    </bdi>
  );
}
