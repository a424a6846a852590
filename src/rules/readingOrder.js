// Text recognisers and PDFs often give a table column by column. This puts it back into rows.

const middle = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;

/** How far the lines of a tilted photo drop for each step to the right. */
const slopeOf = (pieces) =>
  median(
    pieces
      .filter(({ words }) => words?.length > 1)
      .map(({ words }) => [middle(words[0]), middle(words[words.length - 1])])
      .filter(([first, last]) => last.x > first.x)
      .map(([first, last]) => (last.y - first.y) / (last.x - first.x)),
  );

/** A wide gap parts two cells, and none at all lies within a word. */
const separator = (left, right) => {
  const gap = (right.x - left.x - left.width) / right.size;
  return gap > 1 ? '\t' : Math.abs(gap) < 0.1 ? '' : ' ';
};

/**
 * Joins pieces `{ text, x, y, width, height }`, with y running down the page, into lines whose cells
 * are parted by tabs. A piece may list the boxes of its `words`, which show the page's tilt.
 */
export const inReadingOrder = (pieces) => {
  const slope = slopeOf(pieces);
  const levelled = pieces
    .filter(({ text }) => text.trim())
    .map((piece) => ({
      ...piece,
      level: middle(piece).y - slope * middle(piece).x,
      size: Math.max(piece.height - Math.abs(slope) * piece.width, piece.height / 3),
    }))
    .sort((a, b) => a.level - b.level);

  const rows = [];
  for (const piece of levelled) {
    const row = rows[rows.length - 1];
    if (row && piece.level - row[0].level < 0.6 * Math.min(piece.size, row[0].size)) row.push(piece);
    else rows.push([piece]);
  }
  return rows
    .map((row) => row.sort((a, b) => a.x - b.x))
    .map((row) => row.map((piece, i) => (i ? separator(row[i - 1], piece) : '') + piece.text).join(''))
    .join('\n');
};
