/** Sets of riders are rows of 32-bit words: rider `r` is bit `r & 31` of word `r >> 5`. */

export function countBits(word: number): number {
  const pairs = (word - ((word >> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** The word must not be zero. */
export function lowestBit(word: number): number {
  return 31 - Math.clz32(word & ((0 - word) | 0));
}

export function hasBit(set: Int32Array, member: number): boolean {
  return ((set[member >> 5] >> member) & 1) === 1;
}

export function listBits(set: Int32Array): number[] {
  const members: number[] = [];
  for (let word = 0; word < set.length; word++) {
    for (let bits = set[word]; bits !== 0; bits &= (bits - 1) | 0) {
      members.push(32 * word + lowestBit(bits));
    }
  }
  return members;
}
