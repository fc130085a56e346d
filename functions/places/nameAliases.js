// Common spellings that the bundled table lacks, each mapped to a name that it holds.
import { getNameKey } from './nameKeys.js';

const ALIASES_BY_NAME = {
  Allahabad: ['प्रयागराज'],
  Bengaluru: ['बेंगलुरु', 'बेंगलूरु', 'बेंगलुरू', 'बैंगलोर'],
  Ghaziabad: ['गाज़ियाबाद'],
  Gurugram: ['गुरुग्राम', 'गुड़गाँव'],
  Gwalior: ['ग्वालियर'],
  Indore: ['इंदौर'],
  Meguro: ['目黒', '目黒区'],
  Moradabad: ['मुरादाबाद'],
  Rajkot: ['राजकोट'],
  'San Francisco': ['SF'],
  Setagaya: ['世田谷', '世田谷区'],
  Shibuya: ['渋谷', '渋谷区'],
  Shinjuku: ['新宿', '新宿区'],
  Surat: ['सूरत'],
  Thane: ['ठाणे'],
  Varanasi: ['बनारस'],
  'Washington DC': ['DC', 'D.C.'],
};
const COMPASS_WORDS = { n: 'north', e: 'east', s: 'south', w: 'west' };

const nameKeysByAlias = new Map(
  Object.entries(ALIASES_BY_NAME).flatMap(([name, aliases]) =>
    aliases.map((alias) => [getNameKey(alias), getNameKey(name)]),
  ),
);

/** Returns the table key that `typedKey` may stand for, such as "north miami" for "n miami", or null. */
export function expandAlias(typedKey) {
  const compassKey = typedKey.replace(/^[nesw](?= )/, (letter) => COMPASS_WORDS[letter]);
  return compassKey === typedKey ? (nameKeysByAlias.get(typedKey) ?? null) : compassKey;
}
