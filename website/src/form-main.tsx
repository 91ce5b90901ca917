import { renderRoot } from "./render-root";
import { PublicFormPage } from "./features/public-form/public-form-page";

renderRoot(<PublicFormPage />);
