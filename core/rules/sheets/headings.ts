import { wordsOf } from './text';

const SAME_WORDS = {
  employee: 'emp empl employees staff teacher teachers faculty personnel',
  number: 'no nr num id code',
  join: 'joining joined hire hired',
  salary: 'pay wage wages',
  monthly: 'month pm',
  account: 'acct acc',
  department: 'dept',
  student: 'students pupil',
};
const USUAL_WORD = new Map(
  Object.entries(SAME_WORDS).flatMap(([usual, others]) =>
    others.split(' ').map(other => [other, usual]),
  ),
);
const FILLERS = new Set(['of', 'the', 'in', 'per', 'rs']);

/** Equal for "Date of Joining", "joining_date" and "JoinDate". */
function wording(heading: string, currency: string): string {
  const spaced = heading
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/['’]s\b/gi, '')
    .replace(/\ba\/c\b/gi, 'account')
    .replace(/#/g, ' number');
  const words = wordsOf(spaced).filter(
    word => !FILLERS.has(word) && word !== currency.toLowerCase(),
  );
  // Alone, "No." counts the rows, while "Code" and "ID" name a person.
  return words
    .map(word => (words.length > 1 && USUAL_WORD.get(word)) || word)
    .sort()
    .join(' ');
}

/** Equal for "D.O.J." and "DOJ", or "E-mail" and "EMAIL". */
const spelling = (heading: string): string => wordsOf(heading).join('');

// "Salary (annual)" must not pass for the monthly one, nor "E-mail (parent)" for the student's.
const CHANGES_THE_MEANING =
  /annu|year|p\.? ?a\b|week|hour|daily|per day|000|lakh|thousand|parent|guardian|father|mother/i;

function withoutRemark(heading: string): string {
  return heading.replace(/[([].*[)\]]/, remark => (CHANGES_THE_MEANING.test(remark) ? remark : ''));
}

const LONGEST_HEADING = 120;

/**
 * Makes a function that finds each field's column among a row's cells. A field lists its headings
 * with the surest first. It gets several columns only when they fit it equally well.
 */
export function columnFinder(
  headingsByField: Readonly<Record<string, readonly string[]>>,
  currency: string,
): (cells: readonly string[]) => Map<string, number[]> {
  const known = new Map<string, { field: string; rank: number }>();
  for (const [field, headings] of Object.entries(headingsByField)) {
    headings.forEach((heading, rank) => {
      for (const key of [wording(heading, currency), spelling(heading)]) {
        if (key && rank < (known.get(key)?.rank ?? Infinity)) {
          known.set(key, { field, rank });
        }
      }
    });
  }
  const lookUp = (text: string): ReturnType<typeof known.get> =>
    known.get(wording(text, currency)) ?? known.get(spelling(text));

  return cells => {
    const fits = cells.flatMap((cell, column) => {
      const heading = cell.slice(0, LONGEST_HEADING);
      const exact = lookUp(heading);
      const fit = exact ?? lookUp(withoutRemark(heading));
      return fit ? { column, field: fit.field, rank: fit.rank + (exact ? 0 : 0.5) } : [];
    });
    const columns = new Map<string, number[]>();
    for (const { field, rank, column } of fits) {
      if (!fits.some(other => other.field === field && other.rank < rank)) {
        columns.set(field, [...(columns.get(field) ?? []), column]);
      }
    }
    return columns;
  };
}
