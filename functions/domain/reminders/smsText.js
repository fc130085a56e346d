import { startsRightToLeft } from '../textDirection.js';

// The GSM 03.38 alphabet. An extension character takes two units; any other character forces UCS-2.
const GSM_BASIC = /[A-Za-z\d\n\r !"#$%&'()*+,\-./:;<=>?@_£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]/;
const GSM_EXTENSION = /[\f^{}\\[~\]|€]/;

const GSM_CAPACITY = { single: 160, multipart: 153 };
const UCS2_CAPACITY = { single: 70, multipart: 67 };

/** An SMS has no sender name, so the gym's name leads the text. */
export function composeSmsText({ senderName, text, footer }) {
  // Phones take a message's direction from its first letter, which may belong to a Latin `senderName`.
  const directionMark = startsRightToLeft(text) ? '\u200f' : '';
  return [`${directionMark}${senderName}: ${text}`, footer].filter(Boolean).join('\n');
}

/** Returns `{ segmentCount, isUnicode }`. A two-unit character is never split between segments. */
export function countSmsSegments(text) {
  const characters = [...text];
  const isUnicode = characters.some(
    (character) => !GSM_BASIC.test(character) && !GSM_EXTENSION.test(character),
  );
  const capacity = isUnicode ? UCS2_CAPACITY : GSM_CAPACITY;
  let segmentCount = 1;
  let segmentUnits = 0;
  let totalUnits = 0;
  for (const character of characters) {
    const units = !isUnicode && GSM_EXTENSION.test(character) ? 2 : character.length;
    if (segmentUnits + units > capacity.multipart) {
      segmentCount += 1;
      segmentUnits = 0;
    }
    segmentUnits += units;
    totalUnits += units;
  }
  return { segmentCount: totalUnits <= capacity.single ? 1 : segmentCount, isUnicode };
}
