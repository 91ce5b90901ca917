// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from "./meta/_journal.json";
import m0000 from "./0000_initial_schema.sql";
import m0001 from "./0001_add_attachments.sql";
import m0002 from "./0002_add_editing_and_public_surveys.sql";
import m0003 from "./0003_add_maps.sql";

export default {
  journal,
  migrations: {
    m0000,
    m0001,
    m0002,
    m0003,
  },
};
