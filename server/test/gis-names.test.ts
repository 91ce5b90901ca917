import fc from "fast-check";
import { expect, test } from "vitest";
import {
  FILE_NAME_RULES,
  GEODATABASE_FIELD_NAME_RULES,
  GEODATABASE_TABLE_NAME_RULES,
  GEOPACKAGE_FIELD_NAME_RULES,
  NameAllocator,
  SHAPEFILE_FIELD_NAME_RULES,
  type NameRules,
} from "../src/modules/exports/gis/names.ts";

function allocateNames(rules: NameRules, names: string[]): string[] {
  const allocator = new NameAllocator(rules);
  return names.map((name) => allocator.allocateName(name));
}

test.each([
  [["species"], ["species"]],
  [
    ["household_size", "household_income"],
    ["house_size", "hous_incom"],
  ],
  [
    ["question_101", "question_102"],
    ["questi_101", "questi_102"],
  ],
  [
    ["temperature1", "temperature2"],
    ["temperatur", "temperat_2"],
  ],
  [
    ["owner", "Owner"],
    ["owner", "Owner_2"],
  ],
  [
    ["shape", "shape_", "FID"],
    ["shape_", "shape__2", "FID_"],
  ],
  [
    ["größe", "_a.b-c"],
    ["grosse", "x_a_b_c"],
  ],
  [["a_b_c_d_e_f_g"], ["a_b_c_d_e_"]],
])("names the shapefile fields %j as %j", (names, expectedNames) => {
  expect(allocateNames(SHAPEFILE_FIELD_NAME_RULES, names)).toEqual(expectedNames);
});

test("gives any columns distinct shapefile names of up to 10 ASCII characters", () => {
  const columnName = fc.oneof(fc.stringMatching(/^[aA_]{1,14}$/), fc.string({ unit: "grapheme" }));
  fc.assert(
    fc.property(fc.array(columnName, { maxLength: 300 }), (columnNames) => {
      const names = allocateNames(SHAPEFILE_FIELD_NAME_RULES, columnNames);

      expect(names.filter((name) => !/^[a-z]\w{0,9}$/i.test(name))).toEqual([]);
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(columnNames.length);
    }),
    { seed: 7 },
  );
});

test.each([
  ["SHAPE", "SHAPE_"],
  ["objectid", "objectid_"],
  ["date", "date_"],
  ["الاسم", "الاسم"],
  ["𝐀rea", "Area"],
  ["tree.height-m", "tree_height_m"],
  ["a".repeat(128), "a".repeat(64)],
])("names the geodatabase field %s as %s", (name, expectedName) => {
  expect(allocateNames(GEODATABASE_FIELD_NAME_RULES, [name])).toEqual([expectedName]);
});

test("renames only a GeoPackage field that another column of SQLite's would hide", () => {
  const names = allocateNames(GEOPACKAGE_FIELD_NAME_RULES, ["fid", "Geom", "select", "tree.height"]);

  expect(names).toEqual(["fid_", "Geom_", "select", "tree.height"]);
});

test.each(["gdb_items", "gpkg_contents", "sqlite_master"])("prefixes the system table name %s", (name) => {
  expect(allocateNames(GEODATABASE_TABLE_NAME_RULES, [name])).toEqual([`x_${name}`]);
});

test("gives no file the name of a Windows device", () => {
  expect(allocateNames(FILE_NAME_RULES, ["con", "COM1"])).toEqual(["con_", "COM1_"]);
});
