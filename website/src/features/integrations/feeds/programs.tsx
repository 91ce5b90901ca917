import type { ReactNode } from "react";

export interface Program {
  id: string;
  name: string;
  /** Whether it reads one table as CSV, rather than every table as OGC API Features. */
  readsCsv: boolean;
  steps: ReactNode[];
  /** Wraps the address in what the user pastes. */
  buildScript?: (url: string) => string;
  hint: ReactNode;
}

export const PROGRAMS: [Program, ...Program[]] = [
  {
    id: "qgis",
    name: "QGIS",
    readsCsv: false,
    steps: [
      <>
        Choose <b>Layer › Add Layer › Add WFS / OGC API - Features Layer</b>.
      </>,
      <>
        Press <b>New</b>, give the connection a name, and paste the address below as its <b>URL</b>.
      </>,
      <>
        Set <b>Version</b> to <b>OGC API - Features</b> and press <b>OK</b>.
      </>,
      <>
        Press <b>Connect</b>, select the layers and press <b>Add</b>.
      </>,
    ],
    hint: "Press F5 for the latest responses. Each repeat is a layer of its own, which response_id joins to its response.",
  },
  {
    id: "arcgis",
    name: "ArcGIS",
    readsCsv: false,
    steps: [
      <>
        In ArcGIS Pro, choose <b>Insert › Connections › Server › New OGC API Server</b>.
      </>,
      <>
        Paste the address below as the <b>Server URL</b>. Leave the user name and password empty.
      </>,
      <>
        In the <b>Catalog</b> pane, open the connection under <b>Servers</b> and drag a layer onto the map.
      </>,
    ],
    hint: "In ArcGIS Online’s Map Viewer, choose Add › Add layer from URL, with the type OGC feature layer. Whoever can open that map can see the key.",
  },
  {
    id: "excel",
    name: "Excel",
    readsCsv: true,
    steps: [
      <>
        In Excel for Windows, choose <b>Data › From Web</b> and paste the address below.
      </>,
      <>
        When asked how to sign in, choose <b>Anonymous</b> and press <b>Connect</b>.
      </>,
      <>
        Check that <b>File Origin</b> is <b>65001: Unicode (UTF-8)</b>, and press <b>Load</b>.
      </>,
    ],
    hint: "Data › Refresh All gets the latest responses. To keep a barcode’s leading zeros, press Transform Data and make its column Text.",
  },
  {
    id: "power-bi",
    name: "Power BI",
    readsCsv: true,
    steps: [
      <>
        In Power BI Desktop, choose <b>Home › Get data › Web</b> and paste the address below.
      </>,
      <>
        When asked how to sign in, choose <b>Anonymous</b> and press <b>Connect</b>.
      </>,
      <>
        Check that <b>File Origin</b> is <b>65001: Unicode (UTF-8)</b>, and press <b>Load</b>.
      </>,
    ],
    hint: "Home › Refresh gets the latest responses. Load each repeat’s table the same way, and relate the tables by response_id.",
  },
  {
    id: "r",
    name: "R",
    readsCsv: true,
    steps: [
      <>
        Install the reader once, with <b>install.packages(c(&quot;readr&quot;, &quot;curl&quot;))</b>.
      </>,
      <>Paste the line below into your script. Each run reads the latest responses.</>,
    ],
    buildScript: (url) => `survey <- readr::read_csv("${url}", na = "", trim_ws = FALSE, guess_max = Inf)`,
    hint: "Keep the address out of scripts that you publish: put it in .Renviron and read it with Sys.getenv().",
  },
];
