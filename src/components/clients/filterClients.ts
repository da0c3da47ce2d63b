import type {Client} from 'src/storage/profile';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’]/g;

/** Ignores case, accents and the style of apostrophes. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

/** Keeps the clients whose name or address contains every word of `query`. */
export function filterClients(clients: Client[], query: string): Client[] {
  const words = normalizeForSearch(query).split(/\s+/);
  return clients.filter(({name, tunnelAddress}) => {
    const searchText = normalizeForSearch(`${name} ${tunnelAddress}`);
    return words.every(word => searchText.includes(word));
  });
}
