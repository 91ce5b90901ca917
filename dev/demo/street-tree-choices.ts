import { buildChoiceList, YES_NO_CHOICES } from "./survey-builder";

export const STREET_TREE_CHOICE_LISTS = [
  YES_NO_CHOICES,
  buildChoiceList("species", {
    alder: { en: "Common alder", es: "Aliso común" },
    ash: { en: "Common ash", es: "Fresno común" },
    beech: { en: "Copper beech", es: "Haya roja" },
    oak: { en: "English oak", es: "Roble común" },
    maple: { en: "Field maple", es: "Arce menor" },
    hawthorn: { en: "Hawthorn", es: "Espino albar" },
    chestnut: { en: "Horse chestnut", es: "Castaño de Indias" },
    plane: { en: "London plane", es: "Plátano de sombra" },
    rowan: { en: "Rowan", es: "Serbal" },
    birch: { en: "Silver birch", es: "Abedul común" },
    lime: { en: "Small-leaved lime", es: "Tilo norteño" },
    other: { en: "Other or not sure", es: "Otra o no lo sé" },
  }),
  buildChoiceList("condition", {
    excellent: { en: "Excellent, no defects", es: "Excelente, sin defectos" },
    good: { en: "Good, minor defects", es: "Bueno, defectos leves" },
    fair: { en: "Fair, some dieback", es: "Regular, algunas ramas secas" },
    poor: { en: "Poor, in decline", es: "Malo, en declive" },
    dangerous: { en: "Dangerous, act now", es: "Peligroso, actuar ya" },
    dead: { en: "Dead", es: "Muerto" },
  }),
  buildChoiceList("surface", {
    soil: { en: "Bare soil", es: "Tierra" },
    grass: { en: "Grass", es: "Césped" },
    grille: { en: "Metal grille", es: "Rejilla metálica" },
    resin: { en: "Resin-bound gravel", es: "Grava con resina" },
  }),
  buildChoiceList("work_type", {
    prune: { en: "Prune the crown", es: "Podar la copa" },
    deadwood: { en: "Remove dead branches", es: "Retirar ramas secas" },
    widen_pit: { en: "Widen the pit", es: "Ampliar el alcorque" },
    pests: { en: "Treat pests", es: "Tratar plagas" },
    fell: { en: "Fell and replace", es: "Talar y reponer" },
  }),
  buildChoiceList("decay", {
    none: { en: "None", es: "Ninguna" },
    slight: { en: "Slight", es: "Leve" },
    severe: { en: "Severe", es: "Grave" },
  }),
];
