/** Flat illustrations for the demo products. Each drawing is SVG markup on a 200 × 200 canvas. */
import sharp from 'sharp';

const PICTURE_PIXELS = 560;
const CREAM = '#FFF8E8';
const SHADE = 'fill="#000" opacity=".13"';
const SHINE = 'fill="#fff" opacity=".3"';

/** Small marks for a package's label, centred on the origin. */
const EMBLEMS = {
  leaf: `<path d="M-13 14C-18-6-2-16 15-15C17 3 7 17-13 14Z"/><path d="M-13 14L7-7" stroke="${CREAM}" stroke-width="2"/>`,
  drop: '<path d="M0-16C7-6 12 0 12 6A12 11 0 0 1-12 6C-12 0-7-6 0-16Z"/>',
  sun: '<circle r="7"/><circle r="13" fill="none" stroke="currentColor" stroke-width="7" stroke-dasharray="4.1 2.7"/>',
  wheat: `<path d="M-1 18V-10H1V18Z"/><ellipse cy="-13" rx="3.5" ry="6"/>${[-5, 4, 13].map((y) => `<path d="M0 ${y}q-11 0-11-10q11 0 11 10q0-10 11-10q0 10-11 10"/>`).join('')}`,
  bean: `<g transform="rotate(30)"><ellipse rx="11" ry="16"/><path d="M0-16C-6-4 6 4 0 16" fill="none" stroke="${CREAM}" stroke-width="2.5"/></g>`,
  berries: [
    [-9, -7],
    [0, -7],
    [9, -7],
    [-4.5, 1],
    [4.5, 1],
    [0, 9],
  ]
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="4.2"/>`)
    .join(''),
};

type Emblem = keyof typeof EMBLEMS;

function drawEmblem(emblem: Emblem, color: string, centerY: number): string {
  return `<g transform="translate(100 ${centerY})" fill="${color}" color="${color}">${EMBLEMS[emblem]}</g>`;
}

export function drawBag(color: string, emblem: Emblem): string {
  return `<path d="M63 34H137L144 160Q144 170 134 170H66Q56 170 56 160Z" fill="${color}"/>
    <path d="M63 34H137L138 48H62ZM126 48H138L144 160Q144 170 134 170H130Z" ${SHADE}/>
    <circle cx="98" cy="100" r="28" fill="${CREAM}"/>
    <g transform="translate(-2)">${drawEmblem(emblem, color, 100)}</g>
    <rect x="74" y="139" width="48" height="6" rx="3" fill="${CREAM}"/>
    <rect x="84" y="150" width="28" height="4" rx="2" ${SHINE}/>`;
}

export function drawBottle(color: string, capColor: string, emblem: Emblem): string {
  return `<path d="M91 34H109V54C109 68 127 72 127 92V160Q127 170 117 170H83Q73 170 73 160V92C73 72 91 68 91 54Z" fill="${color}"/>
    <rect x="89" y="24" width="22" height="16" rx="3" fill="${capColor}"/>
    <rect x="73" y="102" width="54" height="48" fill="${CREAM}"/>
    <rect x="79" y="84" width="5" height="78" rx="2.5" ${SHINE}/>${drawEmblem(emblem, capColor, 126)}`;
}

export function drawCan(color: string, emblem: Emblem): string {
  return `<rect x="74" y="36" width="52" height="134" rx="6" fill="#B8C2CC"/>
    <rect x="69" y="44" width="62" height="120" rx="9" fill="${color}"/>
    <ellipse cx="100" cy="104" rx="23" ry="30" fill="${CREAM}"/>
    <rect x="73" y="52" width="4" height="104" rx="2" ${SHINE}/>${drawEmblem(emblem, color, 104)}`;
}

export function drawJar(color: string, lidColor: string, emblem: Emblem): string {
  return `<rect x="54" y="70" width="92" height="100" rx="18" fill="${color}"/>
    <rect x="58" y="52" width="84" height="22" rx="6" fill="${lidColor}"/>
    <rect x="54" y="98" width="92" height="48" fill="${CREAM}"/>
    <rect x="62" y="82" width="6" height="76" rx="3" ${SHINE}/>${drawEmblem(emblem, lidColor, 121)}`;
}

export const DRAWINGS = {
  cheese: `<path d="M34 108L128 62Q166 76 166 108Z" fill="#FFE08A"/>
    <path d="M34 108H166V162Q166 168 160 168H40Q34 168 34 162Z" fill="#F7C548"/>
    <g fill="#DFA322"><circle cx="62" cy="134" r="10"/><circle cx="104" cy="148" r="7"/>
    <circle cx="136" cy="128" r="11"/><ellipse cx="120" cy="90" rx="12" ry="5"/></g>`,
  ham: `<rect x="62" y="76" width="106" height="92" rx="40" fill="#B9524F"/>
    <ellipse cx="76" cy="122" rx="42" ry="46" fill="#FFE3DC"/><ellipse cx="76" cy="122" rx="35" ry="39" fill="#F19A9A"/>
    <path d="M58 112q14-14 30-6M64 138q16 6 28-8M128 84q16 38 0 76M146 90q14 32 0 64" fill="none" stroke="#FFE3DC" stroke-width="3" stroke-linecap="round"/>`,
  bread: `<g transform="rotate(-28 100 116)"><rect x="22" y="92" width="156" height="50" rx="25" fill="#D9953F"/>
    <path d="M56 102l12 22M84 102l12 22M112 102l12 22M138 102l10 20" stroke="#FBE3B0" stroke-width="7" stroke-linecap="round"/></g>`,
  alfajor: `${[138, 106, 74].map((y) => `<rect x="40" y="${y}" width="120" height="28" rx="14" fill="#4E2A1A"/>`).join('')}
    <path d="M52 104H148M52 136H148" stroke="#C9843A" stroke-width="11" stroke-linecap="round"/>
    <rect x="56" y="80" width="46" height="5" rx="2.5" ${SHINE}/>`,
  mate: `<path d="M104 90L128 36L142 30" fill="none" stroke="#9AA7B4" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M68 88H132C158 128 142 170 100 170C58 170 42 128 68 88Z" fill="#6B3F24"/>
    <ellipse cx="100" cy="79" rx="32" ry="9" fill="#6F9B3C"/><rect x="63" y="78" width="74" height="17" rx="5" fill="#CBD4DD"/>
    <ellipse cx="73" cy="130" rx="5" ry="18" ${SHINE}/>`,
  thermos: `<path d="M122 76H140Q148 76 148 84V122Q148 130 140 130H122" fill="none" stroke="#26323C" stroke-width="8"/>
    <rect x="72" y="26" width="48" height="144" rx="9" fill="#B8C2CC"/><rect x="67" y="56" width="58" height="104" rx="7" fill="#2F6B55"/>
    <rect x="77" y="32" width="5" height="122" rx="2.5" ${SHINE}/>`,
  espadrille: `<path d="M30 150V104Q62 124 94 100Q166 116 172 150Z" fill="#27477A"/>
    <path d="M94 102L82 150" stroke="${CREAM}" stroke-width="2.5" stroke-dasharray="5 4"/>
    <rect x="26" y="148" width="150" height="18" rx="9" fill="#D9B779"/>
    <path d="M34 157H168" stroke="#B48D4C" stroke-width="5" stroke-dasharray="6 4"/>`,
  book: `<rect x="58" y="40" width="90" height="130" rx="6" fill="${CREAM}"/><rect x="52" y="34" width="92" height="130" rx="6" fill="#B5402F"/>
    <rect x="52" y="34" width="12" height="130" rx="5" ${SHADE}/>
    <path d="M80 58H126M88 70H118" stroke="${CREAM}" stroke-width="5" stroke-linecap="round"/>
    <circle cx="102" cy="116" r="26" fill="${CREAM}"/><g transform="translate(2)">${drawEmblem('sun', '#E3A018', 116)}</g>`,
};

/** A JPEG in base64. */
export async function renderPicture(drawing: string, background: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" width="${PICTURE_PIXELS}" height="${PICTURE_PIXELS}">
    <rect width="200" height="200" fill="${background}"/><circle cx="100" cy="100" r="80" ${SHINE}/>
    <ellipse cx="100" cy="171" rx="58" ry="6" ${SHADE}/>${drawing}</svg>`;
  return (await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer()).toString('base64');
}
