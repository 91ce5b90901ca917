import type { QuestionType } from "@cairnfield/form-engine";
import type { IconType } from "react-icons";
import * as icons from "react-icons/io5";

export const QUESTION_TYPES: Record<QuestionType, { label: string; icon: IconType }> = {
  text: { label: "Text", icon: icons.IoTextOutline },
  integer: { label: "Whole number", icon: icons.IoKeypadOutline },
  decimal: { label: "Decimal number", icon: icons.IoSpeedometerOutline },
  range: { label: "Slider or rating", icon: icons.IoOptionsOutline },
  select_one: { label: "Single choice", icon: icons.IoRadioButtonOn },
  select_multiple: { label: "Multiple choice", icon: icons.IoCheckboxOutline },
  date: { label: "Date", icon: icons.IoCalendarClearOutline },
  time: { label: "Time", icon: icons.IoTimeOutline },
  datetime: { label: "Date and time", icon: icons.IoCalendarOutline },
  geopoint: { label: "Location", icon: icons.IoLocationOutline },
  photo: { label: "Photo", icon: icons.IoCameraOutline },
  audio: { label: "Audio", icon: icons.IoMicOutline },
  signature: { label: "Signature", icon: icons.IoPencilOutline },
  barcode: { label: "Barcode", icon: icons.IoBarcodeOutline },
  note: { label: "Note", icon: icons.IoInformationCircleOutline },
  calculate: { label: "Calculation", icon: icons.IoCalculatorOutline },
  group: { label: "Group", icon: icons.IoAlbumsOutline },
  repeat: { label: "Repeat", icon: icons.IoRepeatOutline },
};
