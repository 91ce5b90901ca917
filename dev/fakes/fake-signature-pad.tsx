import { useImperativeHandle, useRef, type PointerEvent, type ReactNode } from "react";
import type { SignaturePadProps } from "@/lib/device/signature-pad";

const STROKE_WIDTH_PX = 3;

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext("2d");
  if (!context) throw new Error("canvas has no 2d context");
  return context;
}

function extendStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent<HTMLCanvasElement>): void {
  if (!currentTarget.hasPointerCapture(pointerId)) return;
  const context = getContext(currentTarget);
  context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
  context.stroke();
}

/** A canvas that is drawn on with the mouse or a finger. */
export function FakeSignaturePad({
  ref,
  strokeColor,
  backgroundColor,
  onStrokeStart,
}: SignaturePadProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isBlankRef = useRef(true);

  function resetCanvas(canvas: HTMLCanvasElement): void {
    canvas.width = canvas.clientWidth * devicePixelRatio;
    canvas.height = canvas.clientHeight * devicePixelRatio;
    const context = getContext(canvas);
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(devicePixelRatio, devicePixelRatio);
    context.strokeStyle = strokeColor;
    context.lineWidth = STROKE_WIDTH_PX;
    context.lineCap = "round";
    context.lineJoin = "round";
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>): void {
    const canvas = event.currentTarget;
    if (isBlankRef.current) resetCanvas(canvas);
    isBlankRef.current = false;
    canvas.setPointerCapture(event.pointerId);
    getContext(canvas).beginPath();
    extendStroke(event);
    onStrokeStart();
  }

  useImperativeHandle(ref, () => ({
    clearSignature: () => {
      if (canvasRef.current) resetCanvas(canvasRef.current);
      isBlankRef.current = true;
    },
    readSignature: () =>
      Promise.resolve(
        canvasRef.current && !isBlankRef.current
          ? { uri: canvasRef.current.toDataURL("image/png"), mime: "image/png" }
          : undefined,
      ),
  }));

  return (
    <canvas
      ref={canvasRef}
      aria-label="Signature canvas"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      style={{
        position: "absolute",
        inset: 0,
        width: "100%",
        height: "100%",
        backgroundColor,
        cursor: "crosshair",
        touchAction: "none",
      }}
    />
  );
}
