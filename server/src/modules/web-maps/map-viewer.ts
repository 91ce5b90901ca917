/** Who reads layers and addresses: a member of the organization, or the holder of a public survey's code. */
export type MapViewer =
  { type: "member"; orgId: string } | { type: "public"; orgId: string; webMapId: string | null };
