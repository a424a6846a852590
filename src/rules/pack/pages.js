// WebKit repeats neither table headers nor fixed boxes when it prints. So a pack is cut into pages here,
// by widths that err on the wide side, and each page carries its own disclaimer. Sizes are CSS pixels.
export const PAPER = { width: 600, height: 780, margin: 40, indent: 20, font: 13, line: 18, gap: 9 };
export const PHOTO_HEIGHT = 12 * PAPER.line;

const LINE_EMS = PAPER.width / PAPER.font;
const EMS = [
  [/[ ijltfrI.,:;'!]/, 0.42],
  [/[mwMW@%]/, 1.05],
  [/[a-z\d]/, 0.62],
  [/[ -~]/, 0.85],
  [/[\u00a0-\u052f]/, 1.05],
];

const emsOf = (text) =>
  [...text].reduce((sum, sign) => sum + (EMS.find(([signs]) => signs.test(sign))?.[1] ?? 1.4), 0);

/** Lines that join to give the text back. A word too long for a line starts one, and breaks anywhere. */
const linesOf = (text) => {
  const lines = [''];
  let used = 0;
  const endLine = () => {
    lines.push('');
    used = 0;
  };
  const add = (piece) => {
    const ems = emsOf(piece);
    if (used && used + ems > LINE_EMS) endLine();
    if (ems > LINE_EMS) return [...piece].forEach(add);
    lines[lines.length - 1] += piece;
    used += ems;
    return piece === '\n' && endLine();
  };
  text.match(/\n|[^ \n]+ ?| /g)?.forEach(add);
  return lines;
};

const heightOf = ({ photo, lines }) => PAPER.gap + (photo ? PHOTO_HEIGHT : lines.length * PAPER.line);

/**
 * Deals blocks (`{ text }` or `{ photo }`) onto pages. A block that `leads` stays with the next one, and
 * a long text runs on over as many pages as it needs.
 */
export const paginate = (blocks) => {
  const measured = blocks.map((block) => ({ ...block, lines: block.photo ? [] : linesOf(block.text) }));
  const opening = (i) => {
    const block = measured[i];
    const own = heightOf({ ...block, lines: block.lines.slice(0, 3) });
    return block.leads && measured[i + 1] ? own + opening(i + 1) : own;
  };
  const pages = [];
  let room = 0;
  const turnPage = () => {
    pages.push([]);
    room = PAPER.height;
  };
  measured.forEach(({ lines, ...block }, i) => {
    if (opening(i) > room) turnPage();
    for (let rest = lines; ; turnPage()) {
      const fitting = rest.slice(0, Math.floor((room - PAPER.gap) / PAPER.line));
      pages.at(-1).push({ ...block, text: fitting.join(''), mark: rest === lines && block.mark });
      room -= heightOf({ ...block, lines: fitting });
      rest = rest.slice(fitting.length);
      if (!rest.length) break;
    }
  });
  return pages;
};
