import { buildChoiceList, buildDefinition, YES_NO_CHOICES } from "./survey-builder";

export const WATER_POINT_INSPECTION = buildDefinition({
  title: "Water point inspection",
  languages: ["en", "es"],
  questions: [
    {
      name: "site_name",
      type: "text",
      required: true,
      labels: { en: "Which water point is this?", es: "¿Qué punto de agua es?" },
      hints: { en: "Use the name or number on its plate.", es: "Use el nombre o el número de la placa." },
    },
    {
      name: "is_flowing",
      type: "select_one",
      choiceListId: "yes_no",
      required: true,
      labels: { en: "Is water flowing at ${site_name}?", es: "¿Sale agua en ${site_name}?" },
    },
    {
      name: "flow_test",
      type: "group",
      appearance: "field-list",
      relevant: "${is_flowing} = 'yes'",
      labels: { en: "Flow test", es: "Prueba de caudal" },
    },
    {
      name: "flow_note",
      type: "note",
      parentGroupId: "flow_test",
      labels: {
        en: "Let it run for **one minute**, then time how long your container takes to fill.",
        es: "Deje correr el agua **un minuto** y mida cuánto tarda en llenarse el recipiente.",
      },
    },
    {
      name: "volume",
      type: "decimal",
      parentGroupId: "flow_test",
      required: true,
      constraint: ". > 0",
      labels: { en: "Container volume (litres)", es: "Volumen del recipiente (litros)" },
      constraintMsg: { en: "Volume must be more than 0.", es: "El volumen debe ser mayor que 0." },
    },
    {
      name: "fill_time",
      type: "integer",
      parentGroupId: "flow_test",
      required: true,
      constraint: ". > 0",
      labels: { en: "Time to fill (seconds)", es: "Tiempo de llenado (segundos)" },
      constraintMsg: { en: "Time must be more than 0.", es: "El tiempo debe ser mayor que 0." },
    },
    {
      name: "flow_rate",
      type: "calculate",
      parentGroupId: "flow_test",
      calculation: "round(${volume} div ${fill_time} * 60, 1)",
      labels: { en: "Flow (litres a minute)", es: "Caudal (litros por minuto)" },
    },
    {
      name: "faults",
      type: "select_multiple",
      choiceListId: "fault",
      labels: { en: "Which faults can you see?", es: "¿Qué averías observa?" },
      hints: { en: "Leave this empty if there are none.", es: "Déjelo vacío si no hay ninguna." },
    },
    // Left untranslated, to show the fallback to the default language.
    { name: "remarks", type: "text", appearance: "multiline", labels: { en: "Notes for the repair team" } },
  ],
  choiceLists: [
    YES_NO_CHOICES,
    buildChoiceList("fault", {
      leak: { en: "Leaking pipe or joint", es: "Fuga en un tubo o una junta" },
      tap: { en: "Broken tap or button", es: "Grifo o pulsador roto" },
      drain: { en: "Blocked drain", es: "Desagüe atascado" },
      cloudy: { en: "Cloudy water", es: "Agua turbia" },
    }),
  ],
});
