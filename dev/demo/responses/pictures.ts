import type { Faker } from "@faker-js/faker";
import sharp from "sharp";

const HOUSE_COLORS = ["#E4D6C3", "#CFA893", "#EDE6DA", "#B9C2C9"];

function drawHouses(faker: Faker): string {
  return Array.from({ length: 6 }, (_, index) => {
    const x = index * 165 - 20;
    const top = faker.number.int({ min: 330, max: 370 });
    const windows = [25, 95].map(
      (offset) => `<rect x="${x + offset}" y="${top + 35}" width="34" height="46"/>`,
    );
    return `<rect x="${x}" y="${top}" width="155" height="200" fill="${faker.helpers.arrayElement(HOUSE_COLORS)}"/>
      <path d="M${x - 6} ${top}l40 -48h87l40 48z" fill="#6F6B75"/><g fill="#7F9BB3">${windows.join("")}</g>`;
  }).join("");
}

function drawBranch(
  faker: Faker,
  x: number,
  y: number,
  angle: number,
  depth: number,
  leafRatio: number,
): string {
  const length = depth * faker.number.float({ min: 13, max: 19 });
  const endX = x + Math.sin(angle) * length;
  const endY = y - Math.cos(angle) * length;
  const branch = `<path d="M${x} ${y}L${endX} ${endY}" stroke-width="${depth ** 1.6}"/>`;
  const leafColor = `hsl(${faker.number.int({ min: 85, max: 120 })},45%,${faker.number.int({ min: 26, max: 44 })}%)`;
  const hasLeaves = depth <= 3 && faker.datatype.boolean(leafRatio);
  const leaves = hasLeaves
    ? `<circle cx="${endX}" cy="${endY}" r="25" stroke="none" fill="${leafColor}"/>`
    : "";
  const turns = depth === 1 ? [] : [-1, 1].map((side) => side * faker.number.float({ min: 0.25, max: 0.6 }));
  const children = turns.map((turn) => drawBranch(faker, endX, endY, angle + turn, depth - 1, leafRatio));
  return branch + children.join("") + leaves;
}

/** A JPEG of a street tree. `leafRatio` is the share of its twigs that are in leaf. */
export function drawTreePhoto(faker: Faker, leafRatio: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FBFEA"/><stop offset="1" stop-color="#F2F7FB"/></linearGradient>
    <rect width="960" height="640" fill="url(#sky)"/>${drawHouses(faker)}
    <rect y="490" width="960" height="45" fill="#557A47"/><rect y="535" width="960" height="105" fill="#C4C0BA"/>
    <ellipse cx="480" cy="585" rx="85" ry="16" fill="#5B4636"/>
    <g stroke="#54402F" stroke-linecap="round">${drawBranch(faker, 480, 578, 0, 7, leafRatio)}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawSignature(faker: Faker): Promise<Buffer> {
  const loops = Array.from({ length: 8 }, () => {
    const height = faker.number.int({ min: 25, max: 120 });
    return `c70 ${-height} -15 ${-height} 22 0q10 22 30 0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="220"><rect width="600" height="220" fill="#fff"/>
    <path d="M70 150${loops.join("")}" fill="none" stroke="#1D1B2E" stroke-width="4" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
