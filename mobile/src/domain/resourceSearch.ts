import type { Resource } from '@/api/generated/schema';

const IGNORED_WORDS = new Set(
  'a an and at find for get help i in is me my near need of on or the to want with'.split(' '),
);
/** A shorter word must match whole, so that "id" does not match "idea". */
const MIN_PREFIX_LENGTH = 3;

/** Returns lowercase words without punctuation or a plural ending. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’.]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/(\w\w)ies$/, '$1y').replace(/(\w\w[^s])s$/, '$1'));
}

function countMatches(searchWords: string[], texts: (string | null)[]): number {
  const words = splitWords(texts.join(' '));
  return searchWords.filter((searchWord) =>
    searchWord.length < MIN_PREFIX_LENGTH
      ? words.includes(searchWord)
      : words.some((word) => word.startsWith(searchWord)),
  ).length;
}

/** Searches on the phone. Unlike the server's search, it knows no synonyms and fixes no typos. */
export function searchResources(resources: readonly Resource[], text: string): Resource[] {
  const searchWords = splitWords(text);
  return resources.flatMap((resource) => {
    const { name, typeLabel, city, description, eligibility, categories } = resource;
    const titles = [name, typeLabel, city];
    const matchCount = countMatches(searchWords, [
      ...titles,
      description,
      eligibility,
      ...categories,
    ]);
    if (matchCount === 0) return [];
    // Matches in the titles only break a tie between equal match counts.
    const relevance = matchCount * (searchWords.length + 1) + countMatches(searchWords, titles);
    return [{ ...resource, relevance }];
  });
}
