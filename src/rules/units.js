// Quantities are stored in metric at full precision; this file shows them and reads them back.
import { Refusal } from './Refusal.js';

const ML_PER_OZ = 29.5735295625;
const KG_PER_OZ = 0.028349523125;

const unit = (symbol, spelled, decimals, size = 1, zero = 0) => ({ symbol, spelled, decimals, size, zero });
const MINUTES = unit('min', /^(m|mins?|minutes?)$/, 0);

const QUANTITIES = {
  volume: {
    metric: unit('ml', /^(mls?|cc|millilit(er|re)s?)$/, 1),
    imperial: unit('oz', /^((fl ?)?oz|ounces?)$/, 2, ML_PER_OZ),
  },
  weight: {
    metric: unit('kg', /^(kgs?|kilos?|kilograms?)$/, 3),
    imperial: unit('lb', /^(lbs?|pounds?)$/, 2, 16 * KG_PER_OZ),
    grams: unit('g', /^(g|grams?)$/, 0, 0.001),
    ounces: unit('oz', /^(oz|ounces?)$/, 1, KG_PER_OZ),
  },
  length: {
    metric: unit('cm', /^(cm|centimet(er|re)s?)$/, 1),
    imperial: unit('in', /^(in|inch(es)?|")$/, 2, 2.54),
  },
  temperature: {
    metric: unit('°C', /^(° ?)?c$/, 1),
    imperial: unit('°F', /^(° ?)?f$/, 1, 5 / 9, 32),
  },
  minutes: { metric: MINUTES, imperial: MINUTES },
};

const rounded = (value, decimals) => Number(value.toFixed(decimals));
const storedValue = (number, { size, zero }) => (number - zero) * size;

export const unitSymbol = (kind, units) => QUANTITIES[kind][units].symbol;

/** A number in the given system as the metric value to store. */
export const toMetric = (kind, number, units) => storedValue(number, QUANTITIES[kind][units]);

/** A stored value as the rounded number that the given system shows. */
export const fromMetric = (kind, value, units) => {
  const { size, zero, decimals } = QUANTITIES[kind][units];
  return rounded(value / size + zero, decimals);
};

export const poundsAndOunces = (kg) => {
  const ounces = Math.round(kg / KG_PER_OZ);
  return [Math.floor(ounces / 16), ounces % 16];
};

export const quantityText = (kind, value, units) => {
  if (kind === 'weight' && units === 'imperial') {
    const [pounds, ounces] = poundsAndOunces(value);
    return `${pounds} lb ${ounces} oz`;
  }
  return `${fromMetric(kind, value, units)} ${unitSymbol(kind, units)}`;
};

/** Both ends are rounded inwards, so that either can be typed back. */
export const rangeText = (kind, min, max, units) => {
  const { size, zero, symbol } = QUANTITIES[kind][units];
  const [low, high] = [min, max].map((value) => rounded((value / size + zero) * 10, 6));
  return `${Math.ceil(low) / 10} and ${Math.floor(high) / 10} ${symbol}`;
};

const FRACTIONS = { '¼': '1/4', '½': '1/2', '¾': '3/4' };
const NUMBER = /^(-?)(?:(?:(\d+) )?(\d)\/([1-9])|(\d+[.,]?\d*|[.,]\d+)) ?(\D*)$/;

const readPart = (kind, text, usual) => {
  const [, minus, whole = 0, over, under, decimal, suffix] = NUMBER.exec(text) ?? [];
  const typed = suffix ? Object.values(QUANTITIES[kind]).find(({ spelled }) => spelled.test(suffix)) : usual;
  if (minus === undefined || !typed) throw new Refusal(`That is not a number of ${usual.symbol}.`);
  // Kilograms and ounces do have three decimals, so a point there is never a thousands mark.
  const grouped = ['ml', 'g'].includes(typed.symbol) ? /^[1-9]\d{0,2}[.,]\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/;
  if (grouped.test(decimal)) {
    const [thousands, fraction] = ['', '.'].map((mark) => Number(decimal.replace(/[.,]/, mark)));
    throw new Refusal(`“${decimal}” could mean ${thousands} or ${fraction}. Type the one you mean.`);
  }
  const number = decimal ? Number(decimal.replace(',', '.')) : Number(whole) + over / under;
  return storedValue(minus ? -number : number, typed);
};

/**
 * Reads a typed quantity ("4,35", "4½", "120 ML", "7 lb 11 oz") as its metric value. A unit that is
 * typed wins over the chosen system. Throws a Refusal for text that means no number, or two.
 */
export const readQuantity = (kind, text, units) => {
  const tidy = text
    .toLowerCase()
    .replace(/[¼½¾]/, (sign) => ` ${FRACTIONS[sign]}`)
    .replace(/\s+/g, ' ')
    .trim();
  const [, pounds, ounces] = (kind === 'weight' && /^(.+?(?:lbs?|pounds?)),? ?(\d.*)$/.exec(tidy)) || [];
  if (!pounds) return readPart(kind, tidy, QUANTITIES[kind][units]);
  return (
    readPart(kind, pounds, QUANTITIES.weight.imperial) + readPart(kind, ounces, QUANTITIES.weight.ounces)
  );
};
