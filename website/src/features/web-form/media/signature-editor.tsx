import { Group } from "@mantine/core";
import { base64 } from "@scure/base";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import SignaturePad from "signature_pad";
import controls from "../controls/controls.module.css";
import { FormButton } from "../controls/form-button";
import type { Attachment } from "../state/form-store";
import { createAttachment, getDrawingContext } from "./attachment-files";
import classes from "./media.module.css";

const WIDTH_PX = 900;
const HEIGHT_PX = 420;
const TYPED_NAME_MARGIN_PX = 40;
// These are the stored file's colours, and so do not follow the theme.
const BACKGROUND_COLOR = "white";
const STROKE_COLOR = "black";

function encodeSignature(canvas: HTMLCanvasElement): Attachment {
  const [, encodedBytes = ""] = canvas.toDataURL("image/png").split(",");
  return createAttachment(new Uint8Array(base64.decode(encodedBytes)), "image/png");
}

function drawTypedName(canvas: HTMLCanvasElement, name: string): void {
  const context = getDrawingContext(canvas);
  context.resetTransform();
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = STROKE_COLOR;
  context.font = "96px Pacifico, cursive";
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.fillText(name, WIDTH_PX / 2, HEIGHT_PX / 2, WIDTH_PX - 2 * TYPED_NAME_MARGIN_PX);
}

interface SignatureEditorProps {
  /** Called after every stroke, so that leaving the page loses nothing. */
  onChange: (signature: Attachment | undefined) => void;
  onClose: () => void;
}

/** A drawing pad. Typing a name is the way to sign without a pointer. */
export function SignatureEditor({ onChange, onClose }: SignatureEditorProps): ReactNode {
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [typedName, setTypedName] = useState("");
  const saveStroke = useEffectEvent((canvas: HTMLCanvasElement) => onChange(encodeSignature(canvas)));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const pad = new SignaturePad(canvas, { backgroundColor: BACKGROUND_COLOR, penColor: STROKE_COLOR });
    // The pad draws in CSS pixels, and the canvas keeps its resolution at any displayed size.
    pad.addEventListener("beginStroke", () => {
      const scale = WIDTH_PX / canvas.getBoundingClientRect().width;
      getDrawingContext(canvas).setTransform(scale, 0, 0, scale, 0, 0);
    });
    pad.addEventListener("endStroke", () => saveStroke(canvas));
    canvas.focus({ preventScroll: true });
    return () => pad.off();
  }, []);

  function changeTypedName(name: string): void {
    if (!canvasRef.current) return;
    setTypedName(name);
    drawTypedName(canvasRef.current, name);
    onChange(name.trim() === "" ? undefined : encodeSignature(canvasRef.current));
  }

  return (
    <>
      <div className={classes.pad}>
        <canvas
          ref={canvasRef}
          className={classes.signature}
          width={WIDTH_PX}
          height={HEIGHT_PX}
          role="img"
          tabIndex={-1}
          aria-label={t("media.signature.instruction")}
        />
        <span aria-hidden>{t("media.signature.instruction")}</span>
      </div>
      <input
        className={controls.field}
        aria-label={t("web.signature.typeName")}
        placeholder={t("web.signature.typeName")}
        autoComplete="name"
        value={typedName}
        onChange={(event) => changeTypedName(event.target.value)}
      />
      <Group grow gap={8}>
        <FormButton variant="default" onClick={() => changeTypedName("")}>
          {t("media.signature.clear")}
        </FormButton>
        <FormButton onClick={onClose}>{t("common.done")}</FormButton>
      </Group>
    </>
  );
}
