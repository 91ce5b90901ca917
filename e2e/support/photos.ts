import sharp from "sharp";

const CROWN_CIRCLES = [
  [200, 85, 58, "#3F8A46"],
  [145, 125, 52, "#2F7440"],
  [255, 125, 52, "#357D42"],
  [200, 140, 55, "#4C9A4B"],
  [172, 88, 32, "#6DB357"],
  [238, 100, 26, "#62AB53"],
].map(([x, y, radius, color]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`);

const TREE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#C9E4F5"/>
  <path d="M0 230V165l40-25 40 25v65zm310 0v-55l45-28 45 28v55z" fill="#EBD9C3"/>
  <rect y="222" width="400" height="20" fill="#93BC85"/>
  <rect y="240" width="400" height="60" fill="#DAD5CB"/>
  <path d="M165 262h70l12 20h-94z" fill="#7A573C"/>
  <path d="M191 170h18l5 104h-28z" fill="#5C4030"/>
  ${CROWN_CIRCLES.join("")}
</svg>`;

/** A drawn tree as a 4000 by 3000 px JPEG. With `exifOrientation` 6 it is displayed as 3000 by 4000 px. */
export function createTreePhoto(exifOrientation = 1) {
  return sharp(Buffer.from(TREE_SVG)).withMetadata({ orientation: exifOrientation }).jpeg().toBuffer();
}
