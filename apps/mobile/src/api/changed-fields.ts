/** An edit sends only these, so that it does not revert what another phone has changed meanwhile. */
export function pickChangedFields<Fields extends object>(
  initialFields: NoInfer<Partial<Fields>>,
  editedFields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(editedFields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** True when `record` has the value of each of `fields`. */
export function hasFieldValues<Fields extends object>(
  record: NoInfer<Partial<Fields>>,
  fields: Fields,
): boolean {
  return Object.keys(pickChangedFields(record, fields)).length === 0;
}

/** Ignores order and duplicates. */
export function hasSameElements<Element>(first: Element[], second: Element[]): boolean {
  return (
    first.every((element) => second.includes(element)) &&
    second.every((element) => first.includes(element))
  );
}
