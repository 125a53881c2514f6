const FEWEST_SOUNDS = 4;

/**
 * What is left of a folded name however it is spelt by ear: Edinburgh and "edinborough" are both
 * "~adnbrg". No folded text holds a "~". It is empty where too little is left to tell names apart.
 */
export function soundOf(folded: string): string {
  const sounds = folded
    .replaceAll("ph", "f")
    .replace(/c(?=[eiy])|z/g, "s")
    .replace(/[cq]/g, "k")
    .replaceAll("w", "v")
    .replace(/[aeiouyjh ]/g, (_, at: number) => (at === 0 ? "a" : ""))
    .replace(/(.)\1+/g, "$1");
  return sounds.length < FEWEST_SOUNDS ? "" : `~${sounds}`;
}
