import { Button, Stack } from "@mantine/core";
import { useMemo, type ReactNode } from "react";
import { IoDownloadOutline } from "react-icons/io5";
import { encode } from "uqr";
import classes from "./sharing.module.css";

// About 1,000 px wide, which prints sharply on a poster.
const MODULE_SIZE_PX = 24;
// The quiet zone that the QR standard asks for.
const BORDER_MODULE_COUNT = 4;

function drawQrCode(text: string): string {
  const { data: rows, size } = encode(text, { ecc: "M", border: BORDER_MODULE_COUNT });
  const canvas = Object.assign(document.createElement("canvas"), {
    width: size * MODULE_SIZE_PX,
    height: size * MODULE_SIZE_PX,
  });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("the canvas has no 2d context");
  for (const [y, row] of rows.entries()) {
    for (const [x, isDark] of row.entries()) {
      context.fillStyle = isDark ? "black" : "white";
      context.fillRect(x * MODULE_SIZE_PX, y * MODULE_SIZE_PX, MODULE_SIZE_PX, MODULE_SIZE_PX);
    }
  }
  return canvas.toDataURL("image/png");
}

export function QrCode({ link, title }: { link: string; title: string }): ReactNode {
  const imageUrl = useMemo(() => drawQrCode(link), [link]);
  return (
    <Stack gap="xs" className={classes.qrCode}>
      <img src={imageUrl} alt="QR code of the public link" />
      <Button
        component="a"
        href={imageUrl}
        download={`${title} QR code.png`}
        variant="default"
        leftSection={<IoDownloadOutline size={16} aria-hidden />}
      >
        Download QR
      </Button>
    </Stack>
  );
}
