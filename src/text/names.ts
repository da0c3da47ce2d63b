const MAX_INLINE_NAME_LENGTH = 32;

/** Keeps a client's name from crowding out the sentence around it. */
export function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_INLINE_NAME_LENGTH) {
    return name;
  }
  const start = characters.slice(0, MAX_INLINE_NAME_LENGTH - 1).join('');
  return `${start.trimEnd()}…`;
}
