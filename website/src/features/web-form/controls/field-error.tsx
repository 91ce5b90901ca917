import type { ReactNode } from "react";
import { IoAlertCircle } from "react-icons/io5";
import classes from "./controls.module.css";

interface FieldErrorProps {
  id?: string;
  /** A refused Submit focuses its first error, and the others must not interrupt that announcement. */
  isSilent?: boolean;
  children: string;
}

export function FieldError({ id, isSilent, children }: FieldErrorProps): ReactNode {
  return (
    <div id={id} role={isSilent ? undefined : "alert"} className={classes.error}>
      <IoAlertCircle size={18} aria-hidden />
      <bdi>{children}</bdi>
    </div>
  );
}
