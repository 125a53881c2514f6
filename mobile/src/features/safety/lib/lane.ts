/** The outbox lane of everything that is addressed to one member. A block empties it. */
export function memberLane(memberId: string): string {
  return `member ${memberId}`;
}
