import { renderRoot } from "./render-root";
import { AdminApp } from "./app/admin-app";

renderRoot(<AdminApp />);
