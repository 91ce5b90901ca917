import { describe, expect, test } from "vitest";
import { parseAddressFile } from "../src/modules/addresses/address-file.ts";
import { findCoordinateSystem } from "../src/modules/projections/catalogue.ts";

const HEADER = "number,street,city,lat,lon";
const ROW = "4,Anchor Street,Alder Bay,52.732888,-4.083007";
const ADDRESS = { ordinal: 0, label: "4 Anchor Street, Alder Bay", lat: 52.732888, lon: -4.083007 };

async function readAddresses(csv: string | Buffer): Promise<object[]> {
  const { addressBatches } = await parseAddressFile(Buffer.from(csv), undefined);
  return addressBatches.flatMap((batch) => JSON.parse(batch));
}

describe("an address file", () => {
  test.each([
    ["commas", `${HEADER}\n${ROW}\n`],
    ["a byte order mark and CRLF", `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    [
      "semicolons and decimal commas",
      "number;street;city;lat;lon\n4;Anchor Street;Alder Bay;52,732888;-4,083007",
    ],
    ["quoted decimal commas", `${HEADER}\n4,Anchor Street,Alder Bay,"52,732888","-4,083007"`],
    ["Excel's delimiter line", `sep=,\n${HEADER}\n${ROW}`],
    ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
    ["a title and empty rows", `Addresses, 2026\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ["other column names", `House Number,STREET,Town,Latitude (°),Lng\n${ROW}`],
    ["quotes and padding", `${HEADER},\n 4 ,"Anchor  Street","Alder Bay",52.732888 ,−4.083007,`],
    ["mixed line endings", `Addresses\r${HEADER}\n${ROW}\r\n`],
    ["a house number written as a decimal", `${HEADER}\n${ROW.replace("4,", "4.0,")}`],
    ["a label column", 'x,y,label,city\n-4.083007,52.732888,"4 Anchor Street, Alder Bay",Alder Bay'],
    ["an address column and a city", "address,city,y,x\n4 Anchor Street,Alder Bay,52.732888,-4.083007"],
    [
      "an address that repeats its parts",
      'address,number,city,y,x\n"4 Anchor Street, Alder Bay",4,Alder Bay,52.732888,-4.083007',
    ],
  ])("with %s gives the same address", async (_form, csv) => {
    expect(await readAddresses(csv)).toEqual([ADDRESS]);
  });

  test.each([
    ["expected a header row with the columns lat and lon", "street,city\nAnchor Street,Alder Bay"],
    ["has a header row but no addresses", HEADER],
    ['column "lat" appears twice', `${HEADER},Lat\n${ROW},1`],
    ['row 4: lat "n/a" is not a decimal number', `${HEADER}\n${ROW}\n\n5,Anchor Street,Alder Bay,n/a,-4`],
    ['row 2: lon "" is not a decimal number', `${HEADER}\n5,Anchor Street,Alder Bay,52.7`],
    ["row 2: address has 0 characters", `${HEADER}\n,,,52.7,-4`],
    [
      'row 2: "-4" is beyond the header\'s 5 columns',
      `${HEADER}\n4,Anchor Street,Alder Bay,52,732888,-4,083007`,
    ],
    ['row 2: position "52,73,-4,08" is ambiguous', "label,lat,lon,phone,note\nHarbour,52,73,-4,08,,"],
    ["row 3: file ends after 5 of 6 columns", `${HEADER},note\n${ROW},\n${ROW.slice(0, -6)}`],
    ["pass wkid for projected coordinates", "label,x,y\nHarbour,259642,316736"],
    ["row 3: Quoted field unterminated", `${HEADER}\n${ROW}\n5,"Anchor Street,Alder Bay,52.7,-4`],
    ["exceeds 1048576 rows", HEADER + "\n".repeat(2_000_000)],
    ["not UTF-8", Buffer.from(`${HEADER}\n4,Rue Émile,Paris,48.8,2.3`, "latin1")],
  ])("is refused with: %s", async (cause, csv) => {
    await expect(readAddresses(csv)).rejects.toThrow(cause);
  });

  test("in degrees is refused with a projected wkid", async () => {
    const content = Buffer.from("label,x,y\nHarbour,-4.08,52.73");

    await expect(parseAddressFile(content, await findCoordinateSystem(27700))).rejects.toThrow(
      "look like degrees",
    );
  });
});
