import { Fragment, type ReactNode } from "react";

/** Lets a long address wrap before its "@" or a dot rather than inside a word. */
export function EmailAddress({ address }: { address: string }): ReactNode {
  return address.split(/(?=[@.])/).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {part}
    </Fragment>
  ));
}
