// On its own, one of these names nobody.
const TITLE =
  /^(mama|iya|baba|papa|alhaj[ia]|hajiy?a|mall?am|chief|madam|oga|aunt(y|ie)|uncle|sister|brother|pastor|mrs?|miss|dr)\.?$/i;

/** "Lola Ajayi" is Lola, and "Mama Nkechi Stores" is Mama Nkechi. */
export function firstName(displayName: string): string {
  const words = displayName.split(' ');
  return words.slice(0, TITLE.test(words[0]!) ? 2 : 1).join(' ');
}

function withInitial(displayName: string) {
  const first = firstName(displayName);
  const [initial] = /\S\p{M}*/u.exec(displayName.slice(first.length)) ?? [];
  return initial ? `${first} ${initial}.` : first;
}

/** For each member in turn, the shortest name that nobody else in the circle shares. */
export function shortNames(displayNames: string[]): string[] {
  const forms = [displayNames.map(firstName), displayNames.map(withInitial), displayNames];
  return displayNames.map((displayName, index) => {
    const form = forms.find(
      (names) => names.indexOf(names[index]!) === names.lastIndexOf(names[index]!),
    );
    return form?.[index] ?? `${firstName(displayName)} (${index + 1})`;
  });
}
