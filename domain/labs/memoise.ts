const MAX_REMEMBERED = 2000;

/** Years of results repeat a few hundred names and units, so each is worked out once. */
export function memoise<Result>(compute: (text: string) => Result): (text: string) => Result {
  const remembered = new Map<string, Result>();
  return (text) => {
    const known = remembered.get(text);
    if (known !== undefined) return known;
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    const result = compute(text);
    remembered.set(text, result);
    return result;
  };
}
