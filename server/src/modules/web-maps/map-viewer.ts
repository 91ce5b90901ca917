/** The holder of a public survey's code. */
export interface PublicMapViewer {
  type: "public";
  orgId: string;
  webMapId: string | null;
}

/** Who reads layers and addresses. */
export type MapViewer = { type: "member"; orgId: string } | PublicMapViewer;
