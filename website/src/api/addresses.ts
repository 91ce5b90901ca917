import { buildFileBody, client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type AddressList = Schemas["AddressList"];

export const addressListQuery: ApiQuery<AddressList> = {
  queryKey: ["addresses"],
  queryFn: () => readReply(client.GET("/addresses")),
};

export function getAddressSearchQuery(q: string): ApiQuery<Schemas["GeocodeResult"][]> {
  return {
    queryKey: ["addresses", { q }],
    queryFn: () => readReply(client.GET("/geocode", { params: { query: { q } } })),
  };
}

/** Without `wkid`, the file's coordinates are WGS 84. */
export function replaceAddresses(file: File, wkid: number | undefined): Promise<AddressList> {
  return readReply(client.PUT("/addresses", { params: { query: { wkid } }, ...buildFileBody(file) }));
}

export function setAddressListPublic(isPublic: boolean): Promise<AddressList> {
  return readReply(client.PATCH("/addresses", { body: { isPublic } }));
}

export async function deleteAddressList(): Promise<void> {
  await readReply(client.DELETE("/addresses"));
}
